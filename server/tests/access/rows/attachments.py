from uuid import uuid4

from tests.access.table import PROJECT_READERS, SIGNED_IN, WORKSPACE_MEMBERS, allow_operation
from tests.attachments.factories import post_upload, upload_image


def create_task_image(scenario):
    client = scenario.create_client(scenario.member)
    values = {"id": uuid4(), "projectId": scenario.project["id"], "title": "Task"}
    scenario.create_resource(scenario.member, "/tasks", values)
    image = upload_image(client)
    client.patch(f"/tasks/{values['id']}", {"addedAttachmentHandles": [image["handle"]]})
    return image


@allow_operation(WORKSPACE_MEMBERS)
def create_upload(scenario):
    return post_upload(scenario.client, workspaceId=scenario.workspace.id)


@allow_operation(PROJECT_READERS)
def download_attachment(scenario):
    return scenario.client.get(create_task_image(scenario)["url"])


@allow_operation(PROJECT_READERS)
def download_thumbnail(scenario):
    return scenario.client.get(create_task_image(scenario)["thumbnailUrl"])


@allow_operation(SIGNED_IN)
def update_avatar(scenario):
    image = upload_image(scenario.create_client(scenario.caller or scenario.owner))
    return scenario.client.put("/me/avatar", {"handle": image["handle"]})


@allow_operation(SIGNED_IN)
def delete_avatar(scenario):
    return scenario.client.delete("/me/avatar")


@allow_operation(PROJECT_READERS)
def list_conversation_files(scenario):
    return scenario.client.get(f"/conversations/{scenario.project['conversationId']}/files")
