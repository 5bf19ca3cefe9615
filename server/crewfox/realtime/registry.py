"""The registration points through which features extend the socket protocol."""

from collections.abc import Callable, Collection, Iterable, Sequence, Set
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar, get_args
from uuid import UUID

from crewfox.schemas import Schema

EventT = TypeVar("EventT", bound=Schema)


@dataclass(frozen=True)
class ScopeChange:
    """Committed changes to a scope, from `since_revision` (exclusive) on."""

    event_type: str
    scope_id: UUID
    since_revision: int


@dataclass(frozen=True)
class Delivery:
    recipient_ids: Collection[UUID]
    event: Schema


@dataclass(frozen=True)
class Audience:
    """Recipients by rule, such as a project's readers. A write names it instead of listing them."""

    name: str
    # The id of a workspace or a scope.
    subject_id: UUID


@dataclass(frozen=True)
class ClientEventHandler:
    schema: type[Schema]
    handle_event: Callable[[UUID, Any], int | None]


AudienceFilter = Callable[[UUID, Collection[UUID]], Sequence[UUID]]
ChangeSetLoader = Callable[[Sequence[ScopeChange], Set[UUID]], Iterable[Delivery]]
EventCallback = Callable[[UUID, EventT], int | None]

server_event_schemas: list[type[Schema]] = []
client_event_handlers: dict[str, ClientEventHandler] = {}
change_set_loaders: dict[str, ChangeSetLoader] = {}
audience_filters: dict[str, AudienceFilter] = {}


def register_server_event(schema: type[EventT]) -> type[EventT]:
    """Add `schema` to the `ServerEvent` union of the OpenAPI document."""
    server_event_schemas.append(schema)
    return schema


def register_client_event_handler(
    schema: type[EventT],
) -> Callable[[EventCallback[EventT]], EventCallback[EventT]]:
    """Call the decorated `(user_id, event)` function for frames with the `type` of `schema`.

    It runs in its own transaction, and returns the revision to acknowledge, if any.
    """

    def decorate(callback: EventCallback[EventT]) -> EventCallback[EventT]:
        (event_type,) = get_args(schema.model_fields["type"].annotation)
        client_event_handlers[event_type] = ClientEventHandler(schema, callback)
        return callback

    return decorate


def register_change_set_loader(*event_types: str) -> Callable[[ChangeSetLoader], ChangeSetLoader]:
    """Call the decorated function in each process after scope writes with one of `event_types`.

    It gets all changes since its last call, and the users with a socket on this process. Its
    queries share one snapshot. It yields nothing for a deleted scope.
    """

    def decorate(loader: ChangeSetLoader) -> ChangeSetLoader:
        change_set_loaders.update(dict.fromkeys(event_types, loader))
        return loader

    return decorate


def register_audience(name: str, filter_user_ids: AudienceFilter) -> Callable[[UUID], Audience]:
    """Return a function that builds the `Audience` of a subject id.

    After the commit, each process calls `filter_user_ids(subject_id, connected_user_ids)`. An
    audience therefore excludes the users whose access the write revoked.
    """
    audience_filters[name] = filter_user_ids
    return partial(Audience, name)
