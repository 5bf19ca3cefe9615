from uuid import UUID

from crewfox.attachments.models import Attachment
from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db


def load_readable_attachment(user_id: UUID, attachment_id: UUID) -> Attachment:
    """Return the attachment if the user uploaded it."""
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} does not exist.")
    if attachment.uploaded_by != user_id:
        raise ForbiddenError(f"The caller cannot read attachment {attachment_id}.")
    return attachment
