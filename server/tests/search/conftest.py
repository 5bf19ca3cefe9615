import pytest


@pytest.fixture
def search_workspace(create_client, owner, workspace):
    def send_request(query, user=owner, **parameters):
        parameters = {"workspaceId": workspace.id, "query": query} | parameters
        return create_client(user).get("/search", query=parameters)

    return send_request
