from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from crewfox.conversations.models import Conversation, ConversationKind, ConversationUserState
from crewfox.conversations.permissions import filter_conversation_reader_ids
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.realtime.publishing import notify_list_changed
from crewfox.realtime.registry import register_audience
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import filter_member_ids

_build_reader_audience = register_audience("conversation_readers", filter_conversation_reader_ids)


def open_direct_conversation(
    workspace_id: UUID, user_id: UUID, recipient_ids: Collection[UUID]
) -> Conversation:
    """Return the one conversation of these people, and create it if there is none."""
    participant_ids = sorted({user_id, *recipient_ids})
    if participant_ids == [user_id]:
        raise ValidationFailedError("memberIds must include a user other than the caller.")
    require_non_guest_members(workspace_id, recipient_ids)
    identity = {"workspace_id": workspace_id, "participant_ids": participant_ids}
    created_id = db.session.scalar(
        insert(Conversation)
        .values(kind=ConversationKind.DIRECT, **identity)
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if created_id:
        notify_list_changed("conversations", participant_ids, workspace_id)
    return db.session.scalars(select(Conversation).filter_by(**identity)).one()


def set_conversation_muted(conversation: Conversation, user_id: UUID, *, is_muted: bool) -> None:
    db.session.execute(
        insert(ConversationUserState)
        .values(conversation_id=conversation.id, user_id=user_id, is_muted=is_muted)
        .on_conflict_do_update(
            index_elements=["conversation_id", "user_id"], set_={"is_muted": is_muted}
        )
    )
    notify_list_changed("conversations", [user_id], conversation.workspace_id)


def notify_conversation_changed(conversation: Conversation) -> None:
    audience = _build_reader_audience(conversation.id)
    notify_list_changed("conversations", audience, conversation.workspace_id)


def require_non_guest_members(workspace_id: UUID, user_ids: Collection[UUID]) -> None:
    member_ids = filter_member_ids(workspace_id, user_ids, Role.MEMBER)
    if rejected_ids := set(user_ids).difference(member_ids):
        raise ValidationFailedError(
            f"User {min(rejected_ids)} is a guest, or not in workspace {workspace_id}.",
            code="invalid_conversation_member",
        )
