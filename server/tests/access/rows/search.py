from tests.access.table import WORKSPACE_MEMBERS, allow_operation


@allow_operation(WORKSPACE_MEMBERS)
def search_workspace(scenario):
    return scenario.client.get(
        "/search", query={"workspaceId": scenario.workspace.id, "query": "a"}
    )
