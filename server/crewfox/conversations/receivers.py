"""Updates conversations after changes to workspaces, memberships and projects."""

from uuid import UUID

from sqlalchemy import delete, literal, select
from sqlalchemy.dialects.postgresql import insert

from crewfox.conversations.channels import create_channel, insert_channel_members
from crewfox.conversations.models import (
    ChannelMember,
    Conversation,
    ConversationKind,
    ConversationUserState,
)
from crewfox.conversations.permissions import IS_CHANNEL, IS_PROJECT
from crewfox.conversations.schemas import ChannelCreate
from crewfox.extensions import db
from crewfox.projects.models import Project
from crewfox.projects.signals import project_created
from crewfox.signals import member_access_changed, member_joined, workspace_created
from crewfox.workspaces.events import notify_workspace_members
from crewfox.workspaces.models import Role

DEFAULT_CHANNEL_NAME = "general"
DEFAULT_CHANNEL_TOPIC = "News and chat for the whole team"


@workspace_created.connect
def create_default_channel(workspace_id: UUID, *, owner_id: UUID) -> None:
    values = ChannelCreate(
        workspace_id=workspace_id, name=DEFAULT_CHANNEL_NAME, topic=DEFAULT_CHANNEL_TOPIC
    )
    channel = create_channel(values, owner_id)
    channel.is_default_channel = True


@project_created.connect
def create_project_conversation(project: Project) -> None:
    conversation = Conversation(
        id=project.conversation_id,
        workspace_id=project.workspace_id,
        kind=ConversationKind.PROJECT,
        project_id=project.id,
    )
    db.session.add(conversation)
    db.session.flush()


@member_joined.connect
def initialize_member_conversations(
    workspace_id: UUID, *, user_id: UUID, role: Role, **_: object
) -> None:
    _mark_project_history_read(workspace_id, user_id)
    if role is not Role.GUEST:
        _join_default_channel(workspace_id, user_id)


@member_access_changed.connect
def update_channel_memberships(workspace_id: UUID, *, user_id: UUID, role: Role | None) -> None:
    if role in (None, Role.GUEST):
        _leave_all_channels(workspace_id, user_id)
    else:
        _join_default_channel(workspace_id, user_id)
    notify_workspace_members(workspace_id, "conversations")


def _mark_project_history_read(workspace_id: UUID, user_id: UUID) -> None:
    read_markers = select(Conversation.id, literal(user_id), Conversation.last_sequence).where(
        Conversation.workspace_id == workspace_id, IS_PROJECT, Conversation.last_sequence > 0
    )
    db.session.execute(
        insert(ConversationUserState)
        .from_select(["conversation_id", "user_id", "last_read_sequence"], read_markers)
        .on_conflict_do_nothing()
    )


def _join_default_channel(workspace_id: UUID, user_id: UUID) -> None:
    channel = db.session.scalar(
        select(Conversation).filter_by(workspace_id=workspace_id, is_default_channel=True)
    )
    # A user who left the channel still has a state row, and a role change must not re-add them.
    if channel and not db.session.get(ConversationUserState, (channel.id, user_id)):
        # Without the channel's lock: another receiver may lock projects after this one.
        insert_channel_members(channel, [user_id])


def _leave_all_channels(workspace_id: UUID, user_id: UUID) -> None:
    channel_ids = select(Conversation.id).where(
        Conversation.workspace_id == workspace_id, IS_CHANNEL
    )
    for model in (ChannelMember, ConversationUserState):
        db.session.execute(
            delete(model).where(model.user_id == user_id, model.conversation_id.in_(channel_ids))
        )
