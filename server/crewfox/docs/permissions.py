"""Every member of a workspace but its guests reads and writes all of its docs."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import Select, select

from crewfox.docs.models import DocPage, DocSpace
from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.models import UuidOrParameter
from crewfox.workspaces.models import ADMIN_ROLES, Membership, Role
from crewfox.workspaces.permissions import (
    build_role_condition,
    filter_member_ids,
    load_membership,
)

MINIMUM_ROLE = Role.MEMBER


def select_readable_space_ids(user_id: UuidOrParameter) -> Select[UUID]:
    return (
        select(DocSpace.id)
        .join(Membership, Membership.workspace_id == DocSpace.workspace_id)
        .where(Membership.user_id == user_id, build_role_condition(MINIMUM_ROLE))
    )


def filter_doc_reader_ids(workspace_id: UUID, user_ids: Collection[UUID]) -> Sequence[UUID]:
    return filter_member_ids(workspace_id, user_ids, MINIMUM_ROLE)


def can_delete_space(space: DocSpace, membership: Membership) -> bool:
    return membership.role in ADMIN_ROLES or space.created_by == membership.user_id


def load_space(user_id: UUID, space_id: UUID) -> DocSpace:
    space = db.session.get(DocSpace, space_id)
    if space is None or space.is_deleted:
        raise NotFoundError(f"Doc space {space_id} does not exist.")
    load_membership(user_id, space.workspace_id, MINIMUM_ROLE)
    return space


def load_deletable_space(user_id: UUID, space_id: UUID) -> DocSpace:
    space = load_space(user_id, space_id)
    if not can_delete_space(space, load_membership(user_id, space.workspace_id)):
        raise ForbiddenError(f"Only its creator or an admin may delete doc space {space_id}.")
    return space


def load_page(user_id: UUID, page_id: UUID, *, include_deleted: bool = False) -> DocPage:
    page = db.session.get(DocPage, page_id)
    if page is None or page.space.is_deleted:
        raise NotFoundError(f"Page {page_id} does not exist.")
    load_membership(user_id, page.space.workspace_id, MINIMUM_ROLE)
    if not include_deleted:
        require_not_deleted(page)
    return page


def require_not_deleted(page: DocPage) -> None:
    if page.deleted_at is not None:
        raise NotFoundError(f"Page {page.id} is deleted.", code="page_deleted")
