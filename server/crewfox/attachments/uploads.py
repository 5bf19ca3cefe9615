from os import SEEK_END
from typing import IO
from uuid import UUID

from crewfox.attachments.file_names import DEFAULT_MIME_TYPE, guess_mime_type, parse_display_name
from crewfox.attachments.models import Attachment
from crewfox.attachments.storage import store_file
from crewfox.config import MAX_UPLOAD_BYTES, MEBIBYTE
from crewfox.errors import PayloadTooLargeError
from crewfox.extensions import db
from crewfox.workspaces.permissions import load_membership


def create_upload(
    content: IO[bytes],
    raw_name: str,
    *,
    user_id: UUID,
    workspace_id: UUID | None = None,
    declared_type: str = DEFAULT_MIME_TYPE,
) -> Attachment:
    """Store `content`, which must be seekable, as an unattached upload."""
    name = parse_display_name(raw_name)
    if content.seek(0, SEEK_END) > MAX_UPLOAD_BYTES:
        raise PayloadTooLargeError(f"file exceeds the limit of {MAX_UPLOAD_BYTES // MEBIBYTE} MB.")
    content.seek(0)

    # The queries come second, so that no database connection is held while an image is decoded.
    with store_file(content, name, guess_mime_type(name, declared_type)) as file:
        if workspace_id:
            load_membership(user_id, workspace_id)
        upload = Attachment(file=file, name=name, uploaded_by=user_id, workspace_id=workspace_id)
        db.session.add(upload)
        db.session.flush()
    return upload
