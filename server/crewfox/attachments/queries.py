from uuid import UUID

from sqlalchemy import select, tuple_

from crewfox.attachments.models import Attachment
from crewfox.attachments.schemas import ConversationFileList, ConversationFileSchema
from crewfox.extensions import db
from crewfox.messages.models import Message

PAGE_SIZE = 50


def list_conversation_files(conversation_id: UUID, cursor: str | None) -> ConversationFileList:
    statement = (
        select(Attachment, Message.sequence, Message.parent_id)
        .join(Message, Message.id == Attachment.message_id)
        .where(Message.conversation_id == conversation_id, Message.has_attachments)
        .order_by(Message.sequence.desc(), Attachment.position.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        first_key = tuple(int(part) for part in cursor.split("-"))
        statement = statement.where(tuple_(Message.sequence, Attachment.position) <= first_key)
    rows = db.session.execute(statement).all()

    items = [
        ConversationFileSchema.from_attachment(
            attachment, message_id=attachment.message_id, parent_id=parent_id
        )
        for attachment, _sequence, parent_id in rows[:PAGE_SIZE]
    ]
    if len(rows) <= PAGE_SIZE:
        return ConversationFileList(items=items, next_cursor=None)
    next_attachment, sequence, _parent_id = rows[PAGE_SIZE]
    return ConversationFileList(items=items, next_cursor=f"{sequence}-{next_attachment.position}")
