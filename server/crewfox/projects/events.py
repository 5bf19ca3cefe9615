"""Tells devices and other packages about changes to a project and to its readers."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from uuid import UUID

from crewfox.projects import signals
from crewfox.projects.models import Project
from crewfox.projects.permissions import list_project_reader_ids
from crewfox.realtime.publishing import notify_list_changed
from crewfox.realtime.schemas import ListName
from crewfox.workspaces.models import Membership, Role

LISTS_WITH_PROJECT_DATA: tuple[ListName, ...] = (
    "projects",
    "conversations",
    "members",
    "myTasks",
    "notifications",
)


def notify_project_readers(project: Project, *list_names: ListName) -> None:
    reader_ids = list_project_reader_ids(project.id)
    for list_name in list_names:
        notify_list_changed(list_name, reader_ids, project.workspace_id)


def notify_project_changed(project: Project) -> None:
    # A project's conversation takes its name, members and privacy from the project.
    notify_project_readers(project, "projects", "conversations")


def notify_project_members_changed(project: Project) -> None:
    notify_project_changed(project)
    notify_guest_member_lists(project)


def notify_guest_member_lists(project: Project) -> None:
    """Only a guest's member list depends on who takes part in a project."""
    guest_ids = list_project_reader_ids(project.id, Membership.role == Role.GUEST)
    notify_list_changed("members", guest_ids, project.workspace_id)


def notify_access_revoked(project: Project, user_ids: Collection[UUID]) -> None:
    for list_name in LISTS_WITH_PROJECT_DATA:
        notify_list_changed(list_name, user_ids, project.workspace_id)


@contextmanager
def publish_revoked_access(project: Project) -> Iterator[None]:
    """Report the users who lose read access to the locked `project` within the block."""
    previous_reader_ids = set(list_project_reader_ids(project.id))
    yield
    if revoked_ids := previous_reader_ids.difference(list_project_reader_ids(project.id)):
        signals.project_access_revoked.send(project, user_ids=revoked_ids)
        notify_access_revoked(project, revoked_ids)
