from tests.conversations.fixtures import *  # noqa: F403
from tests.projects.fixtures import project, task  # noqa: F401
