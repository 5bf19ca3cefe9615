from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.conversations import channels, queries, service
from crewfox.conversations.permissions import (
    load_channel,
    load_conversation,
    load_manageable_channel,
)
from crewfox.conversations.schemas import (
    ChannelCreate,
    ChannelMembersCreate,
    ChannelPatch,
    ConversationList,
    ConversationSchema,
    DirectConversationCreate,
    RestrictedChannelList,
)
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("conversations", __name__)


@blueprint.get("/conversations")
@operation()
def list_conversations(query: WorkspaceQuery) -> ConversationList:
    """List the conversations that the caller may read."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    return queries.list_conversations(membership.user_id, query.workspace_id)


@blueprint.get("/conversations/restricted")
@operation()
def list_restricted_channels(query: WorkspaceQuery) -> RestrictedChannelList:
    """List the private channels that the calling admin may manage but not read."""
    membership = load_membership(get_current_user_id(), query.workspace_id, Role.ADMIN)
    items = queries.list_restricted_channels(membership.user_id, query.workspace_id)
    return RestrictedChannelList(items=items)


@blueprint.post("/conversations")
@operation(status=HTTPStatus.CREATED)
def create_channel(json: ChannelCreate) -> ConversationSchema:
    """Create a channel with the caller as its first member."""
    membership = load_membership(get_current_user_id(), json.workspace_id, Role.MEMBER)
    channel = channels.create_channel(json, membership.user_id)
    return queries.get_conversation(membership.user_id, channel.id)


@blueprint.post("/conversations/direct")
@operation()
def open_direct_conversation(json: DirectConversationCreate) -> ConversationSchema:
    """Get or create the direct conversation of the caller and the given members."""
    membership = load_membership(get_current_user_id(), json.workspace_id, Role.MEMBER)
    conversation = service.open_direct_conversation(
        json.workspace_id, membership.user_id, json.member_ids
    )
    return queries.get_conversation(membership.user_id, conversation.id)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@operation()
def update_channel(conversation_id: UUID, json: ChannelPatch) -> None:
    """Change a channel's name or topic."""
    channels.update_channel(load_manageable_channel(get_current_user_id(), conversation_id), json)


@blueprint.delete("/conversations/<uuid:conversation_id>")
@operation()
def delete_channel(conversation_id: UUID) -> None:
    """Delete a channel with its messages and files."""
    channels.delete_channel(load_manageable_channel(get_current_user_id(), conversation_id))


@blueprint.post("/conversations/<uuid:conversation_id>/join")
@operation()
def join_channel(conversation_id: UUID) -> None:
    """Join a public channel."""
    user_id = get_current_user_id()
    channels.add_channel_members(load_channel(user_id, conversation_id), [user_id])


@blueprint.post("/conversations/<uuid:conversation_id>/leave")
@operation()
def leave_channel(conversation_id: UUID) -> None:
    """Leave a channel."""
    user_id = get_current_user_id()
    channels.remove_channel_member(load_channel(user_id, conversation_id), user_id)


@blueprint.post("/conversations/<uuid:conversation_id>/members")
@operation()
def add_channel_members(conversation_id: UUID, json: ChannelMembersCreate) -> None:
    """Add workspace members to a channel that the caller may read and manage."""
    user_id = get_current_user_id()
    # Without the read check, an admin could add themselves to any private channel.
    load_channel(user_id, conversation_id)
    channels.add_channel_members(load_manageable_channel(user_id, conversation_id), json.user_ids)


@blueprint.delete("/conversations/<uuid:conversation_id>/members/<uuid:user_id>")
@operation()
def remove_channel_member(conversation_id: UUID, user_id: UUID) -> None:
    """Remove a member from a channel."""
    channel = load_manageable_channel(get_current_user_id(), conversation_id)
    channels.remove_channel_member(channel, user_id)


@blueprint.put("/conversations/<uuid:conversation_id>/mute")
@operation()
def mute_conversation(conversation_id: UUID) -> None:
    """Stop a conversation's notifications for the caller, except mentions."""
    user_id = get_current_user_id()
    conversation = load_conversation(user_id, conversation_id)
    service.set_conversation_muted(conversation, user_id, is_muted=True)


@blueprint.delete("/conversations/<uuid:conversation_id>/mute")
@operation()
def unmute_conversation(conversation_id: UUID) -> None:
    """Resume a conversation's notifications for the caller."""
    user_id = get_current_user_id()
    conversation = load_conversation(user_id, conversation_id)
    service.set_conversation_muted(conversation, user_id, is_muted=False)
