from tests.access.table import ADMINS, OWNER, SIGNED_IN, WORKSPACE_MEMBERS, allow_operation
from tests.support.factories import create_member


def create_member_path(scenario):
    return f"/workspaces/{scenario.workspace.id}/members/{create_member(scenario.workspace).id}"


@allow_operation(SIGNED_IN)
def list_workspaces(scenario):
    return scenario.client.get("/workspaces")


@allow_operation(SIGNED_IN)
def create_workspace(scenario):
    return scenario.client.post("/workspaces", {"name": "Studio"})


@allow_operation(SIGNED_IN)
def list_time_zones(scenario):
    return scenario.client.get("/time-zones")


@allow_operation(ADMINS)
def update_workspace(scenario):
    return scenario.client.patch(f"/workspaces/{scenario.workspace.id}", {"name": "Studio"})


@allow_operation(OWNER)
def delete_workspace(scenario):
    return scenario.client.delete(f"/workspaces/{scenario.workspace.id}")


@allow_operation(OWNER)
def transfer_workspace(scenario):
    path = f"/workspaces/{scenario.workspace.id}/transfer"
    return scenario.client.post(path, {"userId": scenario.member.id})


@allow_operation(WORKSPACE_MEMBERS - OWNER)
def leave_workspace(scenario):
    return scenario.client.post(f"/workspaces/{scenario.workspace.id}/leave")


@allow_operation(WORKSPACE_MEMBERS)
def list_members(scenario):
    return scenario.client.get("/members", query={"workspaceId": scenario.workspace.id})


@allow_operation(ADMINS)
def update_member(scenario):
    return scenario.client.patch(create_member_path(scenario), {"role": "admin"})


@allow_operation(ADMINS)
def remove_member(scenario):
    return scenario.client.delete(create_member_path(scenario))


@allow_operation(ADMINS)
def get_member_removal_impact(scenario):
    return scenario.client.get(f"{create_member_path(scenario)}/removal-impact")
