from uuid import UUID

from crewfox.realtime.publishing import notify_list_changed
from crewfox.realtime.registry import register_audience
from crewfox.realtime.schemas import ListName
from crewfox.workspaces.permissions import filter_member_ids

_build_member_audience = register_audience("workspace_members", filter_member_ids)


def notify_workspace_members(workspace_id: UUID, list_name: ListName) -> None:
    notify_list_changed(list_name, _build_member_audience(workspace_id), workspace_id)


def notify_workspace_changed(workspace_id: UUID) -> None:
    notify_list_changed("workspaces", _build_member_audience(workspace_id))
