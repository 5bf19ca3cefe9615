from typing import Literal
from uuid import UUID

from crewfox.errors import ErrorResponse
from crewfox.realtime.registry import register_server_event
from crewfox.schemas import Schema

ListName = Literal[
    "me",
    "workspaces",
    "invites",
    "members",
    "workspaceInvites",
    "projects",
    "conversations",
    "docSpaces",
    "myTasks",
    "notifications",
    "automations",
]


class ClientEventEnvelope(Schema):
    """The fields that are needed to dispatch a frame and to address its reply."""

    type: str
    client_id: UUID | None = None


class PingEvent(Schema):
    type: Literal["ping"]


@register_server_event
class PongEvent(Schema):
    type: Literal["pong"] = "pong"


@register_server_event
class AckEvent(Schema):
    """Follows the commit of a client event. `revision` is 0 when it changed no scope."""

    type: Literal["ack"] = "ack"
    client_id: UUID
    revision: int


@register_server_event
class ErrorEvent(Schema):
    type: Literal["error"] = "error"
    client_id: UUID | None
    status: int
    error: ErrorResponse


@register_server_event
class ListChangedEvent(Schema):
    type: Literal["list.changed"] = "list.changed"
    list: ListName
    workspace_id: UUID | None
