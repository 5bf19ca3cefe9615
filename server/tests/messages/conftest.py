from tests.conversations.fixtures import *  # noqa: F403
