from uuid import UUID

from flask import Blueprint, Response

from crewfox.api import operation
from crewfox.attachments import queries
from crewfox.attachments.avatars import set_avatar
from crewfox.attachments.downloads import stream_file
from crewfox.attachments.permissions import load_readable_attachment
from crewfox.attachments.schemas import AvatarUpdate, ConversationFileList, ConversationFileQuery
from crewfox.attachments.storage import get_file_path, get_thumbnail_path
from crewfox.auth.schemas import UserSchema
from crewfox.auth.tokens import load_current_user
from crewfox.caller import get_current_user_id
from crewfox.conversations.permissions import load_conversation

blueprint = Blueprint("attachments", __name__)


@blueprint.get("/uploads/<uuid:attachment_id>")
@operation()
def download_attachment(attachment_id: UUID) -> Response:
    """Return an attachment's content."""
    attachment = load_readable_attachment(get_current_user_id(), attachment_id)
    file = attachment.file
    return stream_file(get_file_path(file), attachment.name, file.mime_type)


@blueprint.get("/uploads/<uuid:attachment_id>/thumbnail")
@operation()
def download_thumbnail(attachment_id: UUID) -> Response:
    """Return an image attachment as an upright WebP of at most 1280 pixels a side."""
    attachment = load_readable_attachment(get_current_user_id(), attachment_id)
    return stream_file(get_thumbnail_path(attachment.file), "thumbnail.webp", "image/webp")


@blueprint.get("/conversations/<uuid:conversation_id>/files")
@operation()
def list_conversation_files(
    conversation_id: UUID, query: ConversationFileQuery
) -> ConversationFileList:
    """List the attachments of a conversation's messages, newest first."""
    load_conversation(get_current_user_id(), conversation_id)
    return queries.list_conversation_files(conversation_id, query.cursor)


@blueprint.put("/me/avatar")
@operation()
def update_avatar(json: AvatarUpdate) -> UserSchema:
    """Make an uploaded image the caller's avatar."""
    user = load_current_user()
    set_avatar(user, json.handle)
    return UserSchema.model_validate(user)


@blueprint.delete("/me/avatar")
@operation()
def delete_avatar() -> UserSchema:
    """Remove the caller's avatar."""
    user = load_current_user()
    set_avatar(user, None)
    return UserSchema.model_validate(user)
