"""A page's title and content, and their versions."""

from uuid import UUID

from pydantic import MISSING
from sqlalchemy import func, select
from sqlalchemy.orm import defer

from crewfox.attachments.page_images import record_page_images
from crewfox.attachments.service import attach_page_images
from crewfox.clock import get_current_time
from crewfox.docs import tree
from crewfox.docs.change_sets import SUMMARY_COLUMNS, lock_page
from crewfox.docs.content import MAX_CONTENT_BYTES, parse_content
from crewfox.docs.models import DocPage, DocSpace, PageVersion
from crewfox.docs.permissions import require_not_deleted
from crewfox.docs.schemas import (
    PAGE_UPDATED_EVENT_TYPE,
    DocPageSchema,
    DocPageSummary,
    PageCreate,
    PagePatch,
    PageVersionList,
    PageVersionSummary,
)
from crewfox.errors import ConflictError, NotFoundError
from crewfox.extensions import db
from crewfox.revisions import increment_revision
from crewfox.rows import load_rows

VERSION_LIST_LIMIT = 50


def create_page(space: DocSpace, values: PageCreate, user_id: UUID) -> DocPage:
    revision = increment_revision(space, PAGE_UPDATED_EVENT_TYPE)
    if db.session.get(DocPage, values.id):
        raise ConflictError(f"A page with id {values.id} already exists.")
    # A page written offline can arrive after its parent's deletion; it joins the nearest ancestor.
    ancestors = [page for page in tree.load_path(space.id, values.parent_id) if not page.deleted_at]
    tree.require_allowed_level(len(ancestors) + 1)
    parent_id = ancestors[-1].id if ancestors else None
    page = DocPage(
        id=values.id,
        space=space,
        parent_id=parent_id,
        order=tree.get_next_order(space.id, parent_id),
        version=0,
        revision=revision,
    )
    _add_version(page, values.title, values.content_json, user_id)
    return page


def update_page(page: DocPage, patch: PagePatch, user_id: UUID) -> None:
    revision = lock_page(page)
    require_not_deleted(page)
    if patch.version != page.version:
        raise ConflictError(
            f"version is {patch.version}, but page {page.id} is at version {page.version}.",
            code="page_version_conflict",
        )
    current = load_version(page, page.version)
    title = current.title if patch.title is MISSING else patch.title
    content_json = current.content_json if patch.content_json is MISSING else patch.content_json
    page.revision = revision
    _add_version(page, title, content_json, user_id)


def serialize_page(page: DocPage) -> DocPageSchema:
    summary = DocPageSummary.model_validate(page)
    content_json = load_version(page, page.version).content_json
    return DocPageSchema(**dict(summary), content_json=content_json)


def list_contents(space: DocSpace, page_ids: list[UUID]) -> list[DocPageSchema]:
    """List the smallest pages of `page_ids` whose content totals at most `MAX_CONTENT_BYTES`."""
    size_bytes = func.octet_length(PageVersion.content_json)
    running_bytes = func.sum(size_bytes).over(order_by=(size_bytes, DocPage.id))
    contents = (
        select(*SUMMARY_COLUMNS, PageVersion.content_json, running_bytes.label("running_bytes"))
        .join_from(DocPage, PageVersion)
        .where(
            DocPage.id.in_(page_ids),
            DocPage.space_id == space.id,
            DocPage.deleted_at.is_(None),
            PageVersion.version == DocPage.version,
        )
        .subquery()
    )
    rows = load_rows(select(contents).where(contents.c.running_bytes <= MAX_CONTENT_BYTES))
    return [DocPageSchema.model_validate(row) for row in rows]


def load_version(page: DocPage, version: int) -> PageVersion:
    if not 1 <= version <= page.version:
        raise NotFoundError(f"Page {page.id} has no version {version}.")
    return db.session.get_one(PageVersion, (page.id, version))


def list_versions(page: DocPage, cursor: int | None) -> PageVersionList:
    """List versions in descending order, starting below the version `cursor`."""
    statement = (
        select(PageVersion)
        .options(defer(PageVersion.content_json))
        .where(PageVersion.page_id == page.id)
        .order_by(PageVersion.version.desc())
        .limit(VERSION_LIST_LIMIT)
    )
    if cursor is not None:
        statement = statement.where(PageVersion.version < cursor)
    items = [PageVersionSummary.model_validate(row) for row in db.session.scalars(statement)]
    has_older = bool(items) and items[-1].version > 1
    return PageVersionList(items=items, next_cursor=items[-1].version if has_older else None)


def _add_version(page: DocPage, title: str, content_json: str, user_id: UUID) -> None:
    content = parse_content(content_json)
    page.title = title
    page.plain_text = content.plain_text
    page.version += 1
    page.updated_by = user_id
    page.updated_at = get_current_time()
    version = PageVersion(
        page=page,
        version=page.version,
        title=title,
        content_json=content_json,
        updated_by=user_id,
        updated_at=page.updated_at,
    )
    db.session.add(version)
    db.session.flush()
    workspace_id = page.space.workspace_id
    attach_page_images(page.id, content.attachment_ids, user_id=user_id, workspace_id=workspace_id)
    record_page_images(page.id, content.attachment_ids, workspace_id)
