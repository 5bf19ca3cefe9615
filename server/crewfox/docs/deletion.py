"""Deletes and restores pages. A deleted page's row stays, so that change sets can report it."""

from datetime import timedelta
from itertools import chain

from sqlalchemy import delete, update

from crewfox.attachments.page_images import detach_page_images
from crewfox.clock import get_current_time
from crewfox.docs import tree
from crewfox.docs.change_sets import lock_page
from crewfox.docs.models import DocPage, PageVersion
from crewfox.docs.permissions import require_not_deleted
from crewfox.errors import NotFoundError
from crewfox.extensions import db
from crewfox.jobs import register_job

DELETED_PAGE_RETENTION = timedelta(days=30)


def delete_page(page: DocPage) -> int:
    """Delete `page` with its descendants, and return the space's revision."""
    revision = lock_page(page)
    require_not_deleted(page)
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
    if page.deleted_at < get_current_time() - DELETED_PAGE_RETENTION:
        raise NotFoundError(
            f"Page {page.id} was deleted more than {DELETED_PAGE_RETENTION.days} days ago.",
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
def purge_deleted_pages() -> None:
    page_ids = db.session.scalars(
        update(DocPage)
        .where(
            DocPage.deleted_at < get_current_time() - DELETED_PAGE_RETENTION, DocPage.title != ""
        )
        .values(title="", plain_text="")
        .returning(DocPage.id)
    ).all()
    db.session.execute(delete(PageVersion).where(PageVersion.page_id.in_(page_ids)))
    detach_page_images(page_ids)
