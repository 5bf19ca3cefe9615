from uuid import UUID

from sqlalchemy import bindparam, case, exists, func, select, true
from sqlalchemy.orm import aliased

from crewfox.conversations.models import (
    ChannelMember,
    Conversation,
    ConversationKind,
    ConversationUserState,
)
from crewfox.conversations.permissions import (
    CAN_MANAGE,
    CAN_POST,
    IS_CHANNEL,
    IS_MEMBER,
    IS_PROJECT,
    select_readable_conversation_ids,
)
from crewfox.conversations.schemas import (
    ConversationList,
    ConversationSchema,
    RestrictedChannel,
)
from crewfox.conversations.unread import LAST_READ_SEQUENCE, READER_STATE_JOIN, UNREAD_COUNT
from crewfox.extensions import db
from crewfox.mentions import build_excerpt
from crewfox.messages.models import Message
from crewfox.projects.models import Project, ProjectMember
from crewfox.projects.queries import PROJECT_MEMBER_IDS
from crewfox.rows import Row, convert_ids_to_text, load_rows
from crewfox.workspaces.models import Membership, Role

_CHANNEL_MEMBER_IDS = (
    select(ChannelMember.user_id)
    .where(ChannelMember.conversation_id == Conversation.id)
    .order_by(ChannelMember.added_at, ChannelMember.user_id)
)
_MEMBER_IDS = case(
    (IS_CHANNEL, func.array(_CHANNEL_MEMBER_IDS.scalar_subquery())),
    (IS_PROJECT, PROJECT_MEMBER_IDS),
    else_=Conversation.participant_ids,
)

_GuestMembership = aliased(Membership)
_HAS_GUESTS = exists().where(
    ProjectMember.project_id == Project.id,
    _GuestMembership.user_id == ProjectMember.user_id,
    _GuestMembership.workspace_id == Project.workspace_id,
    _GuestMembership.role == Role.GUEST,
)

_LAST_MESSAGE = (
    select(
        Message.sender_id,
        Message.text,
        Message.has_attachments,
        Message.sent_at.label("last_message_at"),
    )
    .where(Message.conversation_id == Conversation.id, ~Message.deleted)
    .correlate(Conversation)
    .order_by(Message.sequence.desc())
    .limit(1)
    .lateral()
)

_SELECT_CONVERSATIONS = (
    select(
        Conversation.id,
        Conversation.workspace_id,
        Conversation.kind,
        Conversation.topic,
        Conversation.project_id,
        Conversation.revision,
        func.coalesce(Project.name, Conversation.name).label("name"),
        func.coalesce(Project.is_private, ~Conversation.is_public_channel).label("is_private"),
        ConversationUserState.is_muted.is_(True).label("is_muted"),
        convert_ids_to_text(_MEMBER_IDS).label("member_ids"),
        _HAS_GUESTS.label("has_guests"),
        IS_MEMBER.label("is_member"),
        CAN_POST.label("can_post"),
        CAN_MANAGE.label("can_manage"),
        UNREAD_COUNT.label("unread_count"),
        LAST_READ_SEQUENCE.label("last_read_sequence"),
        _LAST_MESSAGE,
    )
    .select_from(READER_STATE_JOIN.outerjoin(_LAST_MESSAGE, true()))
    .where(Membership.user_id == bindparam("user_id"))
    .order_by("name", Conversation.id)
)
_SELECT_BY_WORKSPACE = _SELECT_CONVERSATIONS.where(
    Conversation.workspace_id == bindparam("workspace_id")
)
_SELECT_BY_ID = _SELECT_CONVERSATIONS.where(Conversation.id == bindparam("conversation_id"))


def list_conversations(user_id: UUID, workspace_id: UUID) -> ConversationList:
    rows = load_rows(_SELECT_BY_WORKSPACE, user_id=user_id, workspace_id=workspace_id)
    return ConversationList(items=[_nest_columns(row) for row in rows])


def get_conversation(user_id: UUID, conversation_id: UUID) -> ConversationSchema:
    (row,) = load_rows(_SELECT_BY_ID, user_id=user_id, conversation_id=conversation_id)
    return ConversationSchema.model_validate(_nest_columns(row))


def list_restricted_channels(user_id: UUID, workspace_id: UUID) -> list[RestrictedChannel]:
    channels = db.session.scalars(
        select(Conversation)
        .where(
            Conversation.workspace_id == workspace_id,
            IS_CHANNEL,
            Conversation.id.not_in(select_readable_conversation_ids(user_id)),
        )
        .order_by(Conversation.name)
    )
    return [RestrictedChannel.model_validate(channel) for channel in channels]


def _nest_columns(row: Row) -> Row:
    last_message = None
    if row["last_message_at"]:
        last_message = {
            "sender_id": row["sender_id"],
            "text": build_excerpt(row["text"]),
            "has_attachments": row["has_attachments"],
        }
    permissions = {
        "can_post": row["can_post"],
        "can_manage": row["can_manage"],
        "can_leave": row["kind"] is ConversationKind.CHANNEL and row["is_member"],
    }
    return {**row, "last_message": last_message, "permissions": permissions}
