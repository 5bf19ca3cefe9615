from tests.access.table import PROJECT_MANAGERS, PROJECT_READERS, allow_operation


def build_automation_values(scenario):
    return {
        "projectId": scenario.project["id"],
        "trigger": {"type": "task_created"},
        "action": {"type": "assign", "value": "creator"},
    }


def create_automation_path(scenario):
    values = build_automation_values(scenario)
    automation = scenario.create_resource(scenario.member, "/automations", values)
    return f"/automations/{automation['id']}"


@allow_operation(PROJECT_READERS)
def list_automations(scenario):
    return scenario.client.get("/automations", query={"projectId": scenario.project["id"]})


@allow_operation(PROJECT_MANAGERS)
def create_automation(scenario):
    return scenario.client.post("/automations", build_automation_values(scenario))


@allow_operation(PROJECT_MANAGERS)
def update_automation(scenario):
    return scenario.client.patch(create_automation_path(scenario), {"enabled": False})


@allow_operation(PROJECT_MANAGERS)
def delete_automation(scenario):
    return scenario.client.delete(create_automation_path(scenario))
