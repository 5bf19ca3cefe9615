from uuid import uuid4

from tests.access.table import PROJECT_READERS, WORKSPACE_MEMBERS, allow_operation


def build_task_values(scenario):
    return {"id": uuid4(), "projectId": scenario.project["id"], "title": "Write the brief"}


def create_task_id(scenario):
    values = build_task_values(scenario)
    scenario.create_resource(scenario.member, "/tasks", values)
    return values["id"]


@allow_operation(PROJECT_READERS)
def list_tasks(scenario):
    return scenario.client.get("/tasks", query={"projectId": scenario.project["id"]})


@allow_operation(WORKSPACE_MEMBERS)
def list_my_tasks(scenario):
    return scenario.client.get("/tasks/mine", query={"workspaceId": scenario.workspace.id})


@allow_operation(PROJECT_READERS)
def list_deleted_tasks(scenario):
    return scenario.client.get("/tasks/deleted", query={"projectId": scenario.project["id"]})


@allow_operation(PROJECT_READERS)
def create_task(scenario):
    return scenario.client.post("/tasks", build_task_values(scenario))


@allow_operation(PROJECT_READERS)
def update_task(scenario):
    return scenario.client.patch(f"/tasks/{create_task_id(scenario)}", {"title": "Renamed"})


@allow_operation(PROJECT_READERS)
def delete_task(scenario):
    return scenario.client.delete(f"/tasks/{create_task_id(scenario)}")


@allow_operation(PROJECT_READERS)
def restore_task(scenario):
    return scenario.client.post(f"/tasks/{create_task_id(scenario)}/restore")


@allow_operation(PROJECT_READERS)
def list_activity(scenario):
    return scenario.client.get("/activity", query={"taskId": create_task_id(scenario)})
