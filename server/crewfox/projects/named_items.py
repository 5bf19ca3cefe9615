"""Rules that a project's statuses and its fields share."""

from collections.abc import Sequence
from typing import TypeVar

from crewfox.errors import ValidationFailedError
from crewfox.fields.models import FieldDef
from crewfox.projects.models import Status

ItemT = TypeVar("ItemT", Status, FieldDef)


def require_unique_names(items: Sequence[ItemT], error_code: str) -> None:
    if len({item.name.casefold() for item in items}) < len(items):
        raise ValidationFailedError.for_field(
            "name", "must be unique in the project, ignoring case", code=error_code
        )


def renumber_items(items: Sequence[ItemT]) -> None:
    for index, item in enumerate(items):
        item.order = index


def move_item(items: Sequence[ItemT], moved_item: ItemT, index: int) -> list[ItemT]:
    """Return `items`, renumbered, with `moved_item` inserted at or moved to `index`."""
    reordered_items = [item for item in items if item is not moved_item]
    reordered_items.insert(index, moved_item)
    renumber_items(reordered_items)
    return reordered_items
