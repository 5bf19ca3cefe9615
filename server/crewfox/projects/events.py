"""Tells devices and other packages about changes to a project and to its readers."""

from collections.abc import Collection
from uuid import UUID

from crewfox.projects import signals
from crewfox.projects.models import Project
from crewfox.projects.permissions import filter_project_reader_ids, list_project_reader_ids
from crewfox.realtime.publishing import notify_list_changed, notify_lists_changed
from crewfox.realtime.registry import register_audience
from crewfox.realtime.schemas import ListName
from crewfox.workspaces.models import Membership, Role

LISTS_WITH_PROJECT_DATA: tuple[ListName, ...] = (
    "projects",
    "conversations",
    "members",
    "myTasks",
    "notifications",
)

_build_reader_audience = register_audience("project_readers", filter_project_reader_ids)


def notify_project_readers(project: Project, *list_names: ListName) -> None:
    notify_lists_changed(list_names, _build_reader_audience(project.id), project.workspace_id)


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
    notify_lists_changed(LISTS_WITH_PROJECT_DATA, user_ids, project.workspace_id)


def publish_revoked_access(project: Project, previous_reader_ids: Collection[UUID]) -> None:
    """Report those of `previous_reader_ids` who can no longer read the locked `project`."""
    reader_ids = filter_project_reader_ids(project.id, previous_reader_ids)
    if revoked_ids := set(previous_reader_ids).difference(reader_ids):
        signals.project_access_revoked.send(project, user_ids=revoked_ids)
        notify_access_revoked(project, revoked_ids)
