from collections.abc import Iterator, Sequence, Set
from uuid import UUID

from sqlalchemy import select

from crewfox.docs.models import DocPage, DocSpace
from crewfox.docs.permissions import filter_doc_reader_ids
from crewfox.docs.schemas import (
    PAGE_UPDATED_EVENT_TYPE,
    DocPageSummary,
    PageChangeSet,
    PageUpdatedEvent,
)
from crewfox.extensions import db
from crewfox.realtime.registry import Delivery, ScopeChange, register_change_set_loader
from crewfox.revisions import increment_revision
from crewfox.rows import load_rows

SUMMARY_COLUMNS = [getattr(DocPage, name) for name in DocPageSummary.model_fields]


def lock_page(page: DocPage) -> int:
    """Lock the space of `page`, reload `page`, and return the revision of this write."""
    revision = increment_revision(page.space, PAGE_UPDATED_EVENT_TYPE)
    db.session.refresh(page)
    return revision


def load_change_set(space: DocSpace, since_revision: int) -> PageChangeSet:
    statement = select(*SUMMARY_COLUMNS, DocPage.deleted_at).where(
        DocPage.space_id == space.id, DocPage.revision > since_revision
    )
    if since_revision == 0:
        statement = statement.where(DocPage.deleted_at.is_(None))
    rows = load_rows(statement.order_by(DocPage.order))
    return PageChangeSet(
        scope_id=space.id,
        since_revision=since_revision,
        revision=space.revision,
        items=[DocPageSummary.model_validate(row) for row in rows if not row["deleted_at"]],
        deleted_ids=[row["id"] for row in rows if row["deleted_at"]],
    )


@register_change_set_loader(PAGE_UPDATED_EVENT_TYPE)
def load_page_deliveries(
    changes: Sequence[ScopeChange], connected_user_ids: Set[UUID]
) -> Iterator[Delivery]:
    for change in changes:
        space = db.session.get(DocSpace, change.scope_id)
        if space is None or space.is_deleted:
            continue
        if recipient_ids := filter_doc_reader_ids(space.workspace_id, connected_user_ids):
            event = PageUpdatedEvent(change_set=load_change_set(space, change.since_revision))
            yield Delivery(recipient_ids, event)
