"""Fixtures that the tests of projects, tasks, fields, activity and automations share."""

import pytest

from tests.projects.factories import create_project, create_task

__all__ = ["client", "fetch_change_set", "project", "task"]


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def project(workspace):
    return create_project(workspace)


@pytest.fixture
def task(project):
    return create_task(project)


@pytest.fixture
def fetch_change_set(client, project):
    return lambda since_revision=0: (
        client.get("/tasks", query={"projectId": project.id, "sinceRevision": since_revision}).json
    )
