from tests.access.table import SIGNED_IN, WORKSPACE_MEMBERS, allow_operation
from tests.conversations.factories import create_direct_conversation, create_message


@allow_operation(WORKSPACE_MEMBERS)
def list_notifications(scenario):
    return scenario.client.get("/notifications", query={"workspaceId": scenario.workspace.id})


@allow_operation(SIGNED_IN)
def list_unread_notifications(scenario):
    return scenario.client.get("/notifications/unread")


@allow_operation({"member"})
def mark_notification_read(scenario):
    conversation = create_direct_conversation(scenario.workspace, scenario.owner, scenario.member)
    create_message(conversation, scenario.owner)
    (item,) = scenario.create_client(scenario.member).get("/notifications/unread").json["items"]
    return scenario.client.post(f"/notifications/{item['id']}/read")


@allow_operation(WORKSPACE_MEMBERS)
def mark_all_notifications_read(scenario):
    return scenario.client.post("/notifications/read", query={"workspaceId": scenario.workspace.id})


@allow_operation(SIGNED_IN)
def get_notification_settings(scenario):
    return scenario.client.get("/notifications/settings")


@allow_operation(SIGNED_IN)
def update_notification_settings(scenario):
    return scenario.client.patch("/notifications/settings", {"email": False})
