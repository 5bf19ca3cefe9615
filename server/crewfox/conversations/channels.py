from collections.abc import Collection
from uuid import UUID

from pydantic import MISSING
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import IntegrityError

from crewfox.conversations.models import (
    ChannelMember,
    Conversation,
    ConversationKind,
    ConversationUserState,
)
from crewfox.conversations.permissions import list_conversation_reader_ids
from crewfox.conversations.schemas import ChannelCreate, ChannelPatch
from crewfox.conversations.service import notify_conversation_changed, require_non_guest_members
from crewfox.errors import ConflictError
from crewfox.extensions import db
from crewfox.realtime.publishing import notify_lists_changed
from crewfox.revisions import lock_scope
from crewfox.scope_deletion import delete_scopes


def create_channel(values: ChannelCreate, user_id: UUID) -> Conversation:
    channel = Conversation(
        workspace_id=values.workspace_id,
        kind=ConversationKind.CHANNEL,
        name=values.name,
        topic=values.topic,
        is_public_channel=not values.is_private,
        created_by=user_id,
    )
    db.session.add(channel)
    _flush_channel_name(values.name)
    add_channel_members(channel, [user_id])
    return channel


def update_channel(channel: Conversation, patch: ChannelPatch) -> None:
    lock_scope(channel)
    if patch.topic is not MISSING:
        channel.topic = patch.topic
    if patch.name is not MISSING:
        channel.name = patch.name
        _flush_channel_name(patch.name)
    notify_conversation_changed(channel)


def delete_channel(channel: Conversation) -> None:
    lock_scope(channel)
    _notify_former_readers(channel, list_conversation_reader_ids(channel.id))
    delete_scopes(Conversation, Conversation.id == channel.id)


def add_channel_members(channel: Conversation, user_ids: Collection[UUID]) -> None:
    lock_scope(channel)
    require_non_guest_members(channel.workspace_id, user_ids)
    insert_channel_members(channel, user_ids)


def insert_channel_members(channel: Conversation, user_ids: Collection[UUID]) -> None:
    """Add `user_ids`, who are known to be non-guest members. Earlier messages count as read."""
    added_ids = db.session.scalars(
        insert(ChannelMember).on_conflict_do_nothing().returning(ChannelMember.user_id),
        [{"conversation_id": channel.id, "user_id": user_id} for user_id in user_ids],
    ).all()
    if not added_ids:
        return
    read_marker = {"last_read_sequence": channel.last_sequence}
    db.session.execute(
        insert(ConversationUserState).on_conflict_do_update(
            index_elements=["conversation_id", "user_id"], set_=read_marker
        ),
        [
            {"conversation_id": channel.id, "user_id": user_id, **read_marker}
            for user_id in added_ids
        ],
    )
    notify_conversation_changed(channel)


def remove_channel_member(channel: Conversation, user_id: UUID) -> None:
    lock_scope(channel)
    if not channel.is_public_channel and list_conversation_reader_ids(channel.id) == [user_id]:
        raise ConflictError(
            f"User {user_id} is the last member of private channel {channel.id}.",
            code="last_channel_member",
        )
    if member := db.session.get(ChannelMember, (channel.id, user_id)):
        db.session.delete(member)
        notify_conversation_changed(channel)
        _notify_former_readers(channel, [user_id])


def _notify_former_readers(channel: Conversation, user_ids: Collection[UUID]) -> None:
    notify_lists_changed(["conversations", "notifications"], user_ids, channel.workspace_id)


def _flush_channel_name(name: str) -> None:
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ConflictError(
            f"The workspace already has a channel named {name!r}.", code="channel_name_taken"
        ) from error
