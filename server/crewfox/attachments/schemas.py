from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, InstanceOf, WithJsonSchema
from werkzeug.datastructures import FileStorage

from crewfox.attachments.models import Attachment
from crewfox.schemas import Schema, Text

MAX_HANDLE_COUNT = 10
MAX_HANDLE_LENGTH = 100

AttachmentHandle = Annotated[Text, Field(max_length=MAX_HANDLE_LENGTH)]
AttachmentHandles = Annotated[list[AttachmentHandle], Field(max_length=MAX_HANDLE_COUNT)]


class AttachmentSchema(Schema):
    id: UUID
    handle: str
    url: str
    thumbnail_url: str | None
    width: int | None
    height: int | None
    name: str
    mime_type: str
    size_bytes: int
    uploaded_by: UUID | None
    uploaded_at: datetime

    @classmethod
    def from_attachment(cls, attachment: Attachment, **extra_fields: object) -> Self:
        return cls(
            id=attachment.id,
            handle=str(attachment.id),
            url=attachment.url,
            thumbnail_url=f"{attachment.url}/thumbnail" if attachment.file.has_thumbnail else None,
            width=attachment.file.width,
            height=attachment.file.height,
            name=attachment.name,
            mime_type=attachment.file.mime_type,
            size_bytes=attachment.file.size_bytes,
            uploaded_by=attachment.uploaded_by,
            uploaded_at=attachment.uploaded_at,
            **extra_fields,
        )


class ConversationFileSchema(AttachmentSchema):
    message_id: UUID
    parent_id: UUID | None = Field(description="The root of the message's thread, for a reply.")


class ConversationFileList(Schema):
    items: list[ConversationFileSchema]
    next_cursor: str | None


class ConversationFileQuery(Schema):
    # The message's sequence and the attachment's position.
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,9}-[0-9]{1,9}$")] | None = None


class UploadCreate(Schema):
    file: Annotated[InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})]
    name: Text | None = Field(None, description="The display name; defaults to the file's name.")
    workspace_id: UUID | None = Field(None, description="Restricts the upload to one workspace.")


class AvatarUpdate(Schema):
    handle: AttachmentHandle
