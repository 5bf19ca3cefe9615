"""Deletes and restores pages. A deleted page's row stays, so that change sets can report it."""

from datetime import timedelta
from itertools import chain

from sqlalchemy import delete, update

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import detach_attachments
from crewfox.clock import get_current_time
from crewfox.docs import tree
from crewfox.docs.change_sets import lock_page
from crewfox.docs.models import DocPage, PageVersion
from crewfox.docs.permissions import check_not_deleted
from crewfox.errors import NotFoundError
from crewfox.extensions import db
from crewfox.jobs import register_job

RETENTION_PERIOD = timedelta(days=30)


def delete_page(page: DocPage) -> int:
    """Delete `page` with its descendants, and return the space's revision."""
    revision = lock_page(page)
    check_not_deleted(page)
    deleted_at = get_current_time()
    for subtree_page in chain.from_iterable(tree.load_subtree_levels(page)):
        subtree_page.deleted_at = deleted_at
        subtree_page.revision = revision
    return revision


def restore_page(page: DocPage) -> int:
    """Restore `page` and the descendants deleted with it, and return the space's revision."""
    revision = lock_page(page)
    if page.deleted_at is None:
        return revision
    if page.deleted_at < get_current_time() - RETENTION_PERIOD:
        raise NotFoundError(
            f"Page {page.id} was deleted more than {RETENTION_PERIOD.days} days ago.",
            code="page_deleted",
        )

    levels = tree.load_subtree_levels(page, DocPage.revision == page.revision)
    # The parent may have been deleted or moved deeper since; the nearest possible one replaces it.
    path = tree.load_path(page.space_id, page.parent_id)[: tree.MAX_PAGE_LEVEL - len(levels)]
    parent_id = next((ancestor.id for ancestor in reversed(path) if not ancestor.deleted_at), None)
    if parent_id != page.parent_id:
        page.order = tree.get_next_order(page.space_id, parent_id)
        page.parent_id = parent_id
    for subtree_page in chain.from_iterable(levels):
        subtree_page.deleted_at = None
        subtree_page.revision = revision
    return revision


@register_job(interval=timedelta(hours=1))
def erase_expired_pages() -> None:
    page_ids = db.session.scalars(
        update(DocPage)
        .where(DocPage.deleted_at < get_current_time() - RETENTION_PERIOD, DocPage.title != "")
        .values(title="", plain_text="")
        .returning(DocPage.id)
    ).all()
    for page_id in page_ids:
        db.session.execute(delete(PageVersion).where(PageVersion.page_id == page_id))
        detach_attachments(OwnerKind.PAGE, page_id)
