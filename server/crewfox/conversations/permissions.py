"""Who may do what in a conversation. The SQL conditions refer to `READER_JOIN`'s tables."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    case,
    cast,
    func,
    or_,
    outerjoin,
    select,
)

from crewfox.conversations.models import ChannelMember, Conversation, ConversationKind
from crewfox.errors import ConflictError, ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.models import UuidOrParameter, bind_array, build_row_lookup
from crewfox.projects.models import Project
from crewfox.projects.permissions import IS_PROJECT_MEMBER, PROJECT_READ_CONDITION
from crewfox.workspaces.models import ADMIN_ROLES, Membership, Role
from crewfox.workspaces.permissions import IS_IN_USER_IDS, build_role_condition

IS_CHANNEL = Conversation.kind == ConversationKind.CHANNEL
IS_PROJECT = Conversation.kind == ConversationKind.PROJECT

_IS_CHANNEL_MEMBER = build_row_lookup(
    ChannelMember,
    ChannelMember.conversation_id == Conversation.id,
    ChannelMember.user_id == Membership.user_id,
)
_IS_LISTED = case(
    (IS_CHANNEL, _IS_CHANNEL_MEMBER),
    (IS_PROJECT, IS_PROJECT_MEMBER),
    else_=Membership.user_id == any_(Conversation.participant_ids),
)

_CAN_READ = case(
    (IS_PROJECT, PROJECT_READ_CONDITION),
    else_=and_(Membership.role != Role.GUEST, or_(Conversation.is_public_channel, _IS_LISTED)),
)

# The readers who have an unread count. Nobody has to join a public project's conversation.
IS_MEMBER = or_(Project.is_private.is_(False), _IS_LISTED)

CAN_POST = Project.archived.is_not(True)

CAN_MANAGE = and_(
    or_(IS_CHANNEL, IS_PROJECT),
    or_(
        build_role_condition(Role.ADMIN),
        and_(
            Membership.role == Role.MEMBER,
            Membership.user_id.in_([Conversation.created_by, Project.created_by]),
        ),
    ),
).is_(True)

# With `IN`, a plan could join every conversation to its readers before it applies this condition.
IS_IN_CONVERSATION_IDS = Conversation.id == any_(
    cast(bind_array("conversation_ids", Uuid), ARRAY(Uuid))
)

_IS_IN_WORKSPACE = Membership.workspace_id == Conversation.workspace_id
_CONVERSATION_WITH_PROJECT = outerjoin(Conversation, Project)

# One row for each conversation and each user who may read it.
READER_JOIN = _CONVERSATION_WITH_PROJECT.join(Membership, and_(_IS_IN_WORKSPACE, _CAN_READ))

# Every `send` runs these statements, so they are built once.
_SELECT_ACCESS = (
    select(Conversation, Membership.role, _CAN_READ, IS_MEMBER, CAN_POST, CAN_MANAGE)
    .select_from(_CONVERSATION_WITH_PROJECT)
    .outerjoin(Membership, and_(_IS_IN_WORKSPACE, Membership.user_id == bindparam("user_id")))
    .where(Conversation.id == bindparam("conversation_id"), ~Conversation.is_deleted)
)
_SELECT_READER_IDS = (
    select(Membership.user_id)
    .select_from(READER_JOIN)
    .where(Conversation.id == bindparam("conversation_id"))
)
_FILTER_READER_IDS = _SELECT_READER_IDS.where(IS_IN_USER_IDS)
_GROUP_READER_IDS = (
    select(Conversation, func.array_agg(Membership.user_id))
    .select_from(READER_JOIN)
    .where(IS_IN_CONVERSATION_IDS, IS_IN_USER_IDS)
    .group_by(Conversation.id)
)


@dataclass(frozen=True)
class ConversationAccess:
    """A conversation, and one user's rights in it."""

    user_id: UUID
    conversation: Conversation
    role: Role
    can_read: bool
    is_member: bool
    can_post: bool
    can_manage: bool


def select_readable_conversation_ids(user_id: UuidOrParameter) -> Select[UUID]:
    return (
        select(Conversation.id)
        .select_from(READER_JOIN)
        .where(Membership.user_id == user_id)
        .correlate(None)
    )


def list_conversation_reader_ids(conversation_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(_SELECT_READER_IDS, {"conversation_id": conversation_id}).all()


def filter_conversation_reader_ids(
    conversation_id: UUID, user_ids: Collection[UUID]
) -> Sequence[UUID]:
    parameters = {"conversation_id": conversation_id, "user_ids": list(user_ids)}
    return db.session.scalars(_FILTER_READER_IDS, parameters).all()


def load_conversations_with_readers(
    conversation_ids: Collection[UUID], user_ids: Collection[UUID]
) -> Sequence[tuple[Conversation, Sequence[UUID]]]:
    """Return each conversation that some of `user_ids` may read, with those users."""
    parameters = {"conversation_ids": list(conversation_ids), "user_ids": list(user_ids)}
    return db.session.execute(_GROUP_READER_IDS, parameters).all()


def load_conversation_access(user_id: UUID, conversation_id: UUID) -> ConversationAccess:
    """Return the user's rights in a conversation that they may read."""
    access = _load_access(user_id, conversation_id)
    if not access.can_read:
        raise ForbiddenError(f"The caller may not read conversation {conversation_id}.")
    return access


def load_conversation(user_id: UUID, conversation_id: UUID) -> Conversation:
    return load_conversation_access(user_id, conversation_id).conversation


def load_channel(user_id: UUID, conversation_id: UUID) -> Conversation:
    return _require_channel(load_conversation(user_id, conversation_id))


def load_manageable_channel(user_id: UUID, conversation_id: UUID) -> Conversation:
    """Return a channel that the user may manage. An admin may manage one without reading it."""
    access = _load_access(user_id, conversation_id)
    if not (access.can_manage and (access.can_read or access.role in ADMIN_ROLES)):
        raise ForbiddenError(f"Only its creator or an admin may manage channel {conversation_id}.")
    return _require_channel(access.conversation)


def require_post_permission(access: ConversationAccess) -> None:
    if not access.can_post:
        raise ConflictError(
            f"Conversation {access.conversation.id} belongs to an archived project.",
            code="project_archived",
        )


def _load_access(user_id: UUID, conversation_id: UUID) -> ConversationAccess:
    row = db.session.execute(
        _SELECT_ACCESS, {"user_id": user_id, "conversation_id": conversation_id}
    ).one_or_none()
    if row is None:
        raise NotFoundError(f"Conversation {conversation_id} does not exist.")
    return ConversationAccess(user_id, *row)


def _require_channel(conversation: Conversation) -> Conversation:
    if conversation.kind is not ConversationKind.CHANNEL:
        raise ForbiddenError(f"Conversation {conversation.id} is not a channel.")
    return conversation
