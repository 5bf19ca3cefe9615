import pytest

from tests.attachments.factories import list_stored_paths
from tests.conversations.factories import create_channel
from tests.projects.factories import create_project, create_task


@pytest.fixture(autouse=True)
def clear_upload_directory(app_context):
    for path in list_stored_paths():
        path.unlink()


@pytest.fixture
def client(create_client, member):
    return create_client(member)


@pytest.fixture
def project(workspace, member):
    return create_project(workspace, member, is_private=True)


@pytest.fixture
def task(project):
    return create_task(project)


@pytest.fixture
def private_channel(workspace, member, admin):
    return create_channel(workspace, member, [admin], is_private=True)
