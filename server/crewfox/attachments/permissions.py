from uuid import UUID

from sqlalchemy import exists, select

from crewfox.attachments.models import Attachment
from crewfox.docs.permissions import load_page
from crewfox.errors import ForbiddenError, NotFoundError
from crewfox.extensions import db
from crewfox.messages.permissions import load_readable_message
from crewfox.projects.permissions import ProjectResource, load_readable_project
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership


def load_readable_attachment(user_id: UUID, attachment_id: UUID) -> Attachment:
    """Return the attachment if the user may read its owner. Having uploaded it is not enough."""
    attachment = db.session.get(Attachment, attachment_id)
    if attachment is None:
        raise NotFoundError(f"Attachment {attachment_id} does not exist.")

    if attachment.message_id:
        load_readable_message(user_id, attachment.message_id)
    elif attachment.task_id:
        load_readable_project(user_id, ProjectResource(Task, attachment.task_id))
    elif attachment.page_id:
        load_page(user_id, attachment.page_id, include_deleted=True)
    elif attachment.avatar_user_id:
        _require_shared_workspace(user_id, attachment.avatar_user_id)
    elif attachment.uploaded_by != user_id:
        raise ForbiddenError(f"Only its uploader may read the unattached upload {attachment_id}.")
    return attachment


def _require_shared_workspace(user_id: UUID, other_user_id: UUID) -> None:
    if user_id == other_user_id:
        return
    workspace_ids = select(Membership.workspace_id)
    shared_workspace_ids = workspace_ids.filter_by(user_id=user_id).intersect(
        workspace_ids.filter_by(user_id=other_user_id)
    )
    if not db.session.scalar(select(exists(shared_workspace_ids))):
        raise ForbiddenError(f"The caller shares no workspace with user {other_user_id}.")
