"""The positions of pages. Every function but `move_page` requires that the space is locked."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from crewfox.docs.change_sets import lock_page
from crewfox.docs.models import DocPage
from crewfox.docs.permissions import require_not_deleted
from crewfox.docs.schemas import PageMove
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db

MAX_PAGE_LEVEL = 5
# The gaps let a move change one row. PostgreSQL indexes the text of each changed row again.
ORDER_STEP = 1024

IS_NOT_DELETED = DocPage.deleted_at.is_(None)


def load_path(space_id: UUID, parent_id: UUID | None) -> list[DocPage]:
    """Return the pages from the top level down to `parent_id`, inclusive."""
    if parent_id is None:
        return []
    parent = db.session.get(DocPage, parent_id)
    if parent is None or parent.space_id != space_id:
        raise ValidationFailedError(
            f"parentId {parent_id} is not a page of doc space {space_id}.",
            code="page_parent_not_found",
        )
    return [*load_path(space_id, parent.parent_id), parent]


def load_subtree_levels(
    page: DocPage, condition: ColumnElement[bool] = IS_NOT_DELETED
) -> list[Sequence[DocPage]]:
    """Return `[[page], its children, their children, ...]`, as far as `condition` holds."""
    levels: list[Sequence[DocPage]] = []
    level: Sequence[DocPage] = [page]
    while level:
        levels.append(level)
        parent_ids = [parent.id for parent in level]
        level = db.session.scalars(
            select(DocPage).where(DocPage.parent_id.in_(parent_ids), condition)
        ).all()
    return levels


def require_allowed_level(level: int) -> None:
    if level > MAX_PAGE_LEVEL:
        raise ValidationFailedError(
            f"parentId puts a page at level {level}; the limit is {MAX_PAGE_LEVEL}.",
            code="page_nesting_too_deep",
        )


def get_next_order(space_id: UUID, parent_id: UUID | None) -> int:
    # Deleted siblings count, so that a restored page finds its order unused.
    last_order = db.session.scalar(
        select(func.max(DocPage.order)).where(_build_child_condition(space_id, parent_id))
    )
    return 0 if last_order is None else last_order + ORDER_STEP


def move_page(page: DocPage, move: PageMove) -> int:
    """Move `page` with its descendants, and return the space's revision."""
    revision = lock_page(page)
    require_not_deleted(page)
    _validate_new_parent(page, move.parent_id)

    siblings = list(
        db.session.scalars(
            select(DocPage)
            .where(_build_child_condition(page.space_id, move.parent_id), DocPage.id != page.id)
            .where(IS_NOT_DELETED)
            .order_by(DocPage.order, DocPage.id)
        )
    )
    index = len(siblings) if move.index is None else min(move.index, len(siblings))
    free_order = _find_free_order([sibling.order for sibling in siblings], index)
    page.parent_id = move.parent_id
    page.revision = revision
    if free_order is None:
        siblings.insert(index, page)
        _renumber_pages(siblings, revision)
    else:
        page.order = free_order
    return revision


def _find_free_order(orders: list[int], index: int) -> int | None:
    """Return an order that sorts at `index` of the ascending `orders`, if there is a gap."""
    if not orders:
        return 0
    if index == 0:
        return orders[0] - ORDER_STEP
    if index == len(orders):
        return orders[-1] + ORDER_STEP
    midpoint = (orders[index - 1] + orders[index]) // 2
    return midpoint if midpoint > orders[index - 1] else None


def _renumber_pages(pages: Sequence[DocPage], revision: int) -> None:
    for index, page in enumerate(pages):
        page.order = index * ORDER_STEP
        page.revision = revision


def _validate_new_parent(page: DocPage, parent_id: UUID | None) -> None:
    ancestors = load_path(page.space_id, parent_id)
    if ancestors:
        require_not_deleted(ancestors[-1])
    if page in ancestors:
        raise ValidationFailedError(
            f"parentId {parent_id} is page {page.id} or one of its descendants.",
            code="page_move_cycle",
        )
    require_allowed_level(len(ancestors) + len(load_subtree_levels(page)))


def _build_child_condition(space_id: UUID, parent_id: UUID | None) -> ColumnElement[bool]:
    return and_(DocPage.space_id == space_id, DocPage.parent_id == parent_id)
