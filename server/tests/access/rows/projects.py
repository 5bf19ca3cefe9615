from tests.access.table import (
    NON_GUESTS,
    PROJECT_MANAGERS,
    PROJECT_READERS,
    WORKSPACE_MEMBERS,
    allow_operation,
)


def get_project_path(scenario):
    return f"/projects/{scenario.project['id']}"


def get_status_path(scenario):
    return f"/statuses/{scenario.project['statuses'][0]['id']}"


@allow_operation(WORKSPACE_MEMBERS)
def list_projects(scenario):
    return scenario.client.get("/projects", query={"workspaceId": scenario.workspace.id})


@allow_operation(NON_GUESTS)
def create_project(scenario):
    return scenario.client.post("/projects", {"workspaceId": scenario.workspace.id, "name": "New"})


@allow_operation(PROJECT_READERS)
def get_project(scenario):
    return scenario.client.get(get_project_path(scenario))


@allow_operation(PROJECT_MANAGERS)
def update_project(scenario):
    return scenario.client.patch(get_project_path(scenario), {"isPrivate": False})


@allow_operation(PROJECT_MANAGERS)
def delete_project(scenario):
    return scenario.client.delete(get_project_path(scenario))


@allow_operation(PROJECT_MANAGERS)
def add_project_members(scenario):
    values = {"userIds": [scenario.unlisted_member.id]}
    return scenario.client.post(f"{get_project_path(scenario)}/members", values)


@allow_operation(PROJECT_MANAGERS)
def remove_project_member(scenario):
    return scenario.client.delete(f"{get_project_path(scenario)}/members/{scenario.guest.id}")


@allow_operation(PROJECT_MANAGERS)
def create_status(scenario):
    return scenario.client.post("/statuses", {"projectId": scenario.project["id"], "name": "New"})


@allow_operation(PROJECT_MANAGERS)
def update_status(scenario):
    return scenario.client.patch(get_status_path(scenario), {"name": "Renamed"})


@allow_operation(PROJECT_MANAGERS)
def delete_status(scenario):
    query = {"targetStatusId": scenario.project["statuses"][1]["id"]}
    return scenario.client.delete(get_status_path(scenario), query=query)
