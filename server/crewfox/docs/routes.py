from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.docs import deletion, pages, spaces, tree
from crewfox.docs.change_sets import load_change_set
from crewfox.docs.permissions import MINIMUM_ROLE, load_deletable_space, load_page, load_space
from crewfox.docs.schemas import (
    DocPageSchema,
    DocSpaceCreate,
    DocSpaceList,
    DocSpacePatch,
    DocSpaceSchema,
    PageChangeSet,
    PageChangeSetQuery,
    PageContentList,
    PageContentListQuery,
    PageCreate,
    PageMove,
    PageMutationResult,
    PagePatch,
    PageVersionList,
    PageVersionListQuery,
    PageVersionSchema,
)
from crewfox.schemas import MutationResult
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("docs", __name__)


@blueprint.get("/doc-spaces")
@operation()
def list_doc_spaces(query: WorkspaceQuery) -> DocSpaceList:
    """List a workspace's doc spaces, oldest first. A guest's list is empty."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    return DocSpaceList(items=spaces.list_spaces(membership))


@blueprint.post("/doc-spaces")
@operation(status=HTTPStatus.CREATED)
def create_doc_space(json: DocSpaceCreate) -> DocSpaceSchema:
    """Create an empty doc space."""
    membership = load_membership(get_current_user_id(), json.workspace_id, MINIMUM_ROLE)
    return spaces.serialize_space(spaces.create_space(json, membership.user_id), membership)


@blueprint.patch("/doc-spaces/<uuid:space_id>")
@operation()
def update_doc_space(space_id: UUID, json: DocSpacePatch) -> DocSpaceSchema:
    """Change a doc space's name or icon."""
    space = load_space(get_current_user_id(), space_id)
    spaces.update_space(space, json)
    return spaces.serialize_space(space, load_membership(get_current_user_id(), space.workspace_id))


@blueprint.delete("/doc-spaces/<uuid:space_id>")
@operation()
def delete_doc_space(space_id: UUID) -> None:
    """Permanently delete a doc space and its pages."""
    spaces.delete_space(load_deletable_space(get_current_user_id(), space_id))


@blueprint.get("/docs")
@operation()
def list_pages(query: PageChangeSetQuery) -> PageChangeSet:
    """Return the changes to a space's page tree after `sinceRevision`, without content."""
    return load_change_set(load_space(get_current_user_id(), query.space_id), query.since_revision)


@blueprint.get("/doc-contents")
@operation()
def list_page_contents(query: PageContentListQuery) -> PageContentList:
    """Return the pages `ids` of a space with their current content.

    Deleted pages are omitted, and so are the largest ones when the content would exceed 1 MB.
    """
    space = load_space(get_current_user_id(), query.space_id)
    return PageContentList(items=pages.list_contents(space, query.ids))


@blueprint.post("/docs")
@operation(status=HTTPStatus.CREATED)
def create_page(json: PageCreate) -> PageMutationResult:
    """Create a page after its siblings."""
    user_id = get_current_user_id()
    page = pages.create_page(load_space(user_id, json.space_id), json, user_id)
    return PageMutationResult.model_validate(page)


@blueprint.get("/docs/<uuid:page_id>")
@operation()
def get_page(page_id: UUID) -> DocPageSchema:
    """Return a page with its current content."""
    return pages.serialize_page(load_page(get_current_user_id(), page_id))


@blueprint.patch("/docs/<uuid:page_id>")
@operation()
def update_page(page_id: UUID, json: PagePatch) -> PageMutationResult:
    """Save a new version. A stale `version` gets 409 `page_version_conflict`."""
    page = load_page(get_current_user_id(), page_id)
    pages.update_page(page, json, get_current_user_id())
    return PageMutationResult.model_validate(page)


@blueprint.post("/docs/<uuid:page_id>/move")
@operation()
def move_page(page_id: UUID, json: PageMove) -> MutationResult:
    """Change a page's parent or its position among its siblings."""
    return MutationResult(revision=tree.move_page(load_page(get_current_user_id(), page_id), json))


@blueprint.delete("/docs/<uuid:page_id>")
@operation()
def delete_page(page_id: UUID) -> MutationResult:
    """Delete a page and its descendants. They can be restored for 30 days."""
    return MutationResult(revision=deletion.delete_page(load_page(get_current_user_id(), page_id)))


@blueprint.post("/docs/<uuid:page_id>/restore")
@operation()
def restore_page(page_id: UUID) -> MutationResult:
    """Restore a deleted page and the descendants that were deleted with it."""
    page = load_page(get_current_user_id(), page_id, include_deleted=True)
    return MutationResult(revision=deletion.restore_page(page))


@blueprint.get("/docs/<uuid:page_id>/versions")
@operation()
def list_page_versions(page_id: UUID, query: PageVersionListQuery) -> PageVersionList:
    """List a page's versions without their content, newest first."""
    return pages.list_versions(load_page(get_current_user_id(), page_id), query.cursor)


@blueprint.get("/docs/<uuid:page_id>/versions/<int:version>")
@operation()
def get_page_version(page_id: UUID, version: int) -> PageVersionSchema:
    """Return one version of a page. Saving its title and content restores it."""
    page = load_page(get_current_user_id(), page_id)
    return PageVersionSchema.model_validate(pages.load_version(page, version))
