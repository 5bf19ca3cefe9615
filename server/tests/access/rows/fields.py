from tests.access.table import PROJECT_MANAGERS, PROJECT_READERS, allow_operation


def build_field_values(scenario):
    return {"projectId": scenario.project["id"], "name": "Estimate", "type": "number"}


def create_field_path(scenario):
    scenario.create_resource(scenario.member, "/fields", build_field_values(scenario))
    client = scenario.create_client(scenario.member)
    (field,) = client.get("/fields", query={"projectId": scenario.project["id"]}).json["items"]
    return f"/fields/{field['id']}"


@allow_operation(PROJECT_READERS)
def list_fields(scenario):
    return scenario.client.get("/fields", query={"projectId": scenario.project["id"]})


@allow_operation(PROJECT_MANAGERS)
def create_field(scenario):
    return scenario.client.post("/fields", build_field_values(scenario))


@allow_operation(PROJECT_MANAGERS)
def update_field(scenario):
    return scenario.client.patch(create_field_path(scenario), {"name": "Renamed"})


@allow_operation(PROJECT_MANAGERS)
def delete_field(scenario):
    return scenario.client.delete(create_field_path(scenario))
