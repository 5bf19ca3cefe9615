"""Factories for conversations and messages. Each `create_` function commits."""

from io import BytesIO
from uuid import uuid4

from crewfox.attachments.uploads import create_upload
from crewfox.conversations import channels, service
from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import load_conversation_access
from crewfox.conversations.schemas import ChannelCreate
from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.messages.schemas import SendEvent
from crewfox.messages.sending import send_message


def create_channel(workspace, creator=None, members=(), **values):
    channel = channels.create_channel(
        ChannelCreate(**{"workspace_id": workspace.id, "name": "design"} | values),
        creator.id if creator else workspace.owner_id,
    )
    if members:
        channels.add_channel_members(channel, [user.id for user in members])
    db.session.commit()
    return channel


def create_direct_conversation(workspace, user, *recipients):
    recipient_ids = [recipient.id for recipient in recipients]
    conversation = service.open_direct_conversation(workspace.id, user.id, recipient_ids)
    db.session.commit()
    return conversation


def get_project_conversation(project):
    return db.session.get_one(Conversation, project.conversation_id)


def build_send_event(conversation, text="Hello", **values):
    return {
        "type": "send",
        "clientId": uuid4(),
        "conversationId": conversation.id,
        "text": text,
    } | values


def build_read_event(message, **values):
    return {
        "type": "read",
        "clientId": uuid4(),
        "conversationId": message.conversation_id,
        "sequence": message.sequence,
    } | values


def create_message(conversation, sender, text="Hello", **values):
    event = SendEvent(**build_send_event(conversation, text, **values))
    send_message(load_conversation_access(sender.id, conversation.id), event)
    db.session.commit()
    return db.session.get_one(Message, event.client_id)


def create_messages(conversation, sender, count, **values):
    return [create_message(conversation, sender, **values) for _ in range(count)]


def create_attachment_handle(workspace, user):
    upload = create_upload(
        BytesIO(b"%PDF"), "Brief.pdf", user_id=user.id, workspace_id=workspace.id
    )
    db.session.commit()
    return str(upload.id)
