from tests.access.table import (
    ADMINS,
    NON_GUESTS,
    PROJECT_MANAGERS,
    PROJECT_READERS,
    WORKSPACE_MEMBERS,
    allow_operation,
)
from tests.conversations import factories
from tests.support.factories import create_member

# The admins, and `member`, who creates the channel.
CHANNEL_MANAGERS = PROJECT_MANAGERS


def create_channel_path(scenario):
    return f"/conversations/{factories.create_channel(scenario.workspace, scenario.member).id}"


@allow_operation(WORKSPACE_MEMBERS)
def list_conversations(scenario):
    return scenario.client.get("/conversations", query={"workspaceId": scenario.workspace.id})


@allow_operation(ADMINS)
def list_restricted_channels(scenario):
    query = {"workspaceId": scenario.workspace.id}
    return scenario.client.get("/conversations/restricted", query=query)


@allow_operation(NON_GUESTS)
def create_channel(scenario):
    values = {"workspaceId": scenario.workspace.id, "name": "design"}
    return scenario.client.post("/conversations", values)


@allow_operation(NON_GUESTS)
def open_direct_conversation(scenario):
    recipient = create_member(scenario.workspace)
    values = {"workspaceId": scenario.workspace.id, "memberIds": [recipient.id]}
    return scenario.client.post("/conversations/direct", values)


@allow_operation(CHANNEL_MANAGERS)
def update_channel(scenario):
    return scenario.client.patch(create_channel_path(scenario), {"topic": "Share early"})


@allow_operation(CHANNEL_MANAGERS)
def delete_channel(scenario):
    return scenario.client.delete(create_channel_path(scenario))


@allow_operation(NON_GUESTS)
def join_channel(scenario):
    return scenario.client.post(f"{create_channel_path(scenario)}/join")


@allow_operation(NON_GUESTS)
def leave_channel(scenario):
    return scenario.client.post(f"{create_channel_path(scenario)}/leave")


@allow_operation(CHANNEL_MANAGERS)
def add_channel_members(scenario):
    values = {"userIds": [scenario.owner.id]}
    return scenario.client.post(f"{create_channel_path(scenario)}/members", values)


@allow_operation(CHANNEL_MANAGERS)
def remove_channel_member(scenario):
    return scenario.client.delete(f"{create_channel_path(scenario)}/members/{scenario.member.id}")


@allow_operation(PROJECT_READERS)
def mute_conversation(scenario):
    return scenario.client.put(f"/conversations/{scenario.project['conversationId']}/mute")


@allow_operation(PROJECT_READERS)
def unmute_conversation(scenario):
    return scenario.client.delete(f"/conversations/{scenario.project['conversationId']}/mute")
