from tests.access.table import ADMINS, SIGNED_IN, allow_operation

INVITEE = {"outsider"}


def build_invite_values(scenario):
    emails = [scenario.outsider.email]
    return {"workspaceId": scenario.workspace.id, "emails": emails, "role": "member"}


def create_invite_path(scenario):
    batch = scenario.create_resource(scenario.owner, "/invites", build_invite_values(scenario))
    return f"/invites/{batch['items'][0]['id']}"


@allow_operation(SIGNED_IN)
def list_invites(scenario):
    return scenario.client.get("/invites")


@allow_operation(ADMINS)
def list_workspace_invites(scenario):
    return scenario.client.get(f"/workspaces/{scenario.workspace.id}/invites")


@allow_operation(ADMINS)
def create_invites(scenario):
    return scenario.client.post("/invites", build_invite_values(scenario))


@allow_operation(ADMINS)
def resend_invite(scenario):
    return scenario.client.post(f"{create_invite_path(scenario)}/resend")


@allow_operation(ADMINS)
def revoke_invite(scenario):
    return scenario.client.delete(create_invite_path(scenario))


@allow_operation(INVITEE)
def get_invite(scenario):
    return scenario.client.get(create_invite_path(scenario))


@allow_operation(INVITEE)
def accept_invite(scenario):
    return scenario.client.post(f"{create_invite_path(scenario)}/accept")


@allow_operation(INVITEE)
def decline_invite(scenario):
    return scenario.client.post(f"{create_invite_path(scenario)}/decline")
