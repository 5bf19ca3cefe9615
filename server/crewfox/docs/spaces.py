from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select

from crewfox.attachments.page_images import detach_page_images
from crewfox.docs import permissions
from crewfox.docs.models import DocPage, DocSpace
from crewfox.docs.schemas import DocSpaceCreate, DocSpacePatch, DocSpacePermissions, DocSpaceSchema
from crewfox.extensions import db
from crewfox.realtime.publishing import notify_list_changed
from crewfox.realtime.registry import register_audience
from crewfox.revisions import lock_scope
from crewfox.scope_deletion import delete_scopes
from crewfox.workspaces.models import Membership

_build_reader_audience = register_audience("doc_readers", permissions.filter_doc_reader_ids)


def serialize_space(space: DocSpace, membership: Membership) -> DocSpaceSchema:
    return DocSpaceSchema(
        id=space.id,
        workspace_id=space.workspace_id,
        name=space.name,
        icon=space.icon,
        revision=space.revision,
        permissions=DocSpacePermissions(can_delete=permissions.can_delete_space(space, membership)),
    )


def list_spaces(membership: Membership) -> list[DocSpaceSchema]:
    spaces = db.session.scalars(
        select(DocSpace)
        .where(
            DocSpace.workspace_id == membership.workspace_id,
            DocSpace.id.in_(permissions.select_readable_space_ids(membership.user_id)),
        )
        .order_by(DocSpace.created_at, DocSpace.id)
    )
    return [serialize_space(space, membership) for space in spaces]


def create_space(values: DocSpaceCreate, user_id: UUID) -> DocSpace:
    space = DocSpace(
        workspace_id=values.workspace_id, name=values.name, icon=values.icon, created_by=user_id
    )
    db.session.add(space)
    db.session.flush()
    _notify_spaces_changed(space.workspace_id)
    return space


def update_space(space: DocSpace, patch: DocSpacePatch) -> None:
    lock_scope(space)
    if patch.name is not MISSING:
        space.name = patch.name
    if patch.icon is not MISSING:
        space.icon = patch.icon
    _notify_spaces_changed(space.workspace_id)


def delete_space(space: DocSpace) -> None:
    lock_scope(space)
    detach_page_images(select(DocPage.id).where(DocPage.space_id == space.id))
    delete_scopes(DocSpace, DocSpace.id == space.id)
    _notify_spaces_changed(space.workspace_id)


def _notify_spaces_changed(workspace_id: UUID) -> None:
    notify_list_changed("docSpaces", _build_reader_audience(workspace_id), workspace_id)
