from io import BytesIO

from crewfox.attachments.images import create_avatar
from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import attach_uploads, detach_attachments
from crewfox.attachments.storage import get_thumbnail_path, store_file
from crewfox.auth.models import User
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.thread_pool import run_in_thread_pool
from crewfox.workspaces.service import notify_profile_changed

AVATAR_FILE_NAME = "avatar.webp"


def set_avatar(user: User, handle: str | None) -> None:
    """Replace the user's avatar with the upload named by `handle`, or remove it."""
    # Serializes concurrent changes, each of which would otherwise miss the other's attachment.
    db.session.refresh(user, with_for_update={"key_share": True})
    detach_attachments(OwnerKind.AVATAR, user.id)
    user.avatar_url = None if handle is None else _attach_avatar(user, handle)
    notify_profile_changed(user.id)


def _attach_avatar(user: User, handle: str) -> str:
    """Return the URL of a small square copy. The original can hold a location, and is deleted."""
    [attachment] = attach_uploads(
        OwnerKind.AVATAR, user.id, [handle], user_id=user.id, workspace_id=None
    )
    if not attachment.file.has_thumbnail:
        raise ValidationFailedError(f"The upload {handle} is not an image.", code="not_an_image")
    content = run_in_thread_pool(create_avatar, get_thumbnail_path(attachment.file))
    with store_file(BytesIO(content), AVATAR_FILE_NAME, "image/webp") as file:
        attachment.file = file
        attachment.name = AVATAR_FILE_NAME
        db.session.flush()
    return attachment.url
