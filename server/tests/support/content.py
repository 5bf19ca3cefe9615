"""One item of every kind, for tests that span features."""

from io import BytesIO

from crewfox.attachments.models import OwnerKind
from crewfox.attachments.service import attach_uploads
from crewfox.attachments.uploads import create_upload
from tests.conversations.factories import create_message, get_project_conversation
from tests.docs.factories import create_page, create_space
from tests.projects.factories import create_project, create_task


def create_content(workspace, author, text):
    """Create a page, and a private project with a task and a message that each have a file.

    Each of them contains `text`. Return the API paths of the task, the message and the page.
    """

    def create_handles():
        upload = create_upload(
            BytesIO(b"data"), f"{text}.txt", user_id=author.id, workspace_id=workspace.id
        )
        return [str(upload.id)]

    project = create_project(workspace, author, name=text, is_private=True)
    task = create_task(project, author, title=text, assignee_ids=[author.id])
    attach_uploads(
        OwnerKind.TASK, task.id, create_handles(), user_id=author.id, workspace_id=workspace.id
    )
    message = create_message(
        get_project_conversation(project),
        author,
        f"{text} <@{author.id}>",
        attachment_handles=create_handles(),
    )
    page = create_page(create_space(workspace, author), title=text)
    return {
        "task": f"/tasks/{task.id}",
        "message": f"/messages/{message.id}",
        "page": f"/docs/{page.id}",
    }
