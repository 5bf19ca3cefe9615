"""The authenticated caller of the current request."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import TypeVar, cast
from uuid import UUID

from flask import g

ViewT = TypeVar("ViewT", bound=Callable[..., object])

anonymous_views: set[Callable[..., object]] = set()


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    token_id: UUID


def allow_anonymous(view: ViewT) -> ViewT:
    """Exempt `view` from authentication, which every other view requires."""
    anonymous_views.add(view)
    return view


def get_caller() -> Caller:
    return cast(Caller, g.caller)


def get_current_user_id() -> UUID:
    return get_caller().user_id
