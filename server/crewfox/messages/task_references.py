from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from crewfox.attachments.service import copy_message_attachments
from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import ConversationAccess
from crewfox.errors import ValidationFailedError
from crewfox.extensions import db
from crewfox.messages.permissions import load_readable_message
from crewfox.messages.schemas import MAX_TASK_REFERENCE_COUNT, TaskReferenceIds
from crewfox.messages.service import lock_message
from crewfox.projects.models import Project
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.revisions import lock_scope
from crewfox.tasks.models import Task
from crewfox.tasks.signals import task_created_from_message


def build_task_reference(project_id: UUID, task_id: UUID) -> dict[str, str]:
    return {"project_id": str(project_id), "task_id": str(task_id)}


def resolve_task_references(
    access: ConversationAccess, references: Sequence[TaskReferenceIds]
) -> list[dict[str, str]]:
    """Return `references` without duplicates, if the sender may read each task."""
    if not references:
        return []
    pairs = list(dict.fromkeys((item.project_id, item.task_id) for item in references))
    readable_project_ids = select_readable_project_ids(access.user_id).where(
        Project.workspace_id == access.conversation.workspace_id
    )
    readable_pairs = db.session.execute(
        select(Task.project_id, Task.id).where(
            Task.id.in_([reference.task_id for reference in references]),
            Task.project_id.in_(readable_project_ids),
        )
    ).all()
    if any(pair not in readable_pairs for pair in pairs):
        raise ValidationFailedError(
            "taskReferences names a task that the caller cannot read in this workspace.",
            code="invalid_task_reference",
        )
    return [build_task_reference(*pair) for pair in pairs]


@task_created_from_message.connect
def link_task_to_message(task: Task, *, message_id: UUID, user_id: UUID) -> None:
    message, access = load_readable_message(user_id, message_id)
    project = db.session.get_one(Project, task.project_id)
    if access.conversation.workspace_id != project.workspace_id:
        raise ValidationFailedError(f"sourceMessageId {message_id} is in another workspace.")
    # An automation may post to the project's conversation later in this transaction.
    for conversation_id in sorted({message.conversation_id, project.conversation_id}):
        lock_scope(db.session.get_one(Conversation, conversation_id))
    lock_message(message, access.conversation, "message.edit")
    task.source_message_id = message.id
    task.source_conversation_id = message.conversation_id
    # A task that was queued offline is still created when its message has been deleted since.
    if message.deleted:
        return
    copy_message_attachments(message.id, task.id)
    if access.can_post and len(message.task_references) < MAX_TASK_REFERENCE_COUNT:
        reference = build_task_reference(task.project_id, task.id)
        message.task_references = [*message.task_references, reference]
