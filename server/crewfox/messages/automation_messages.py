from crewfox.conversations.models import Conversation
from crewfox.extensions import db
from crewfox.messages.appending import NewMessage, append_message
from crewfox.messages.models import MessageKind
from crewfox.messages.task_references import build_task_reference
from crewfox.projects.models import Project
from crewfox.tasks.models import Task


def post_automation_message(project: Project, task: Task, text: str) -> None:
    """Post `text` with a reference to `task` in the conversation of the locked `project`."""
    conversation = db.session.get_one(Conversation, project.conversation_id)
    message = NewMessage(
        kind=MessageKind.AUTOMATION,
        text=text,
        task_references=[build_task_reference(project.id, task.id)],
    )
    append_message(conversation, message)
