from tests.access.table import ADMINS, NON_GUESTS, WORKSPACE_MEMBERS, allow_operation
from tests.docs import factories


def create_space_id(scenario):
    return factories.create_space(scenario.workspace, scenario.member).id


def create_page_path(scenario):
    return f"/docs/{factories.create_page(factories.create_space(scenario.workspace)).id}"


@allow_operation(WORKSPACE_MEMBERS)
def list_doc_spaces(scenario):
    return scenario.client.get("/doc-spaces", query={"workspaceId": scenario.workspace.id})


@allow_operation(NON_GUESTS)
def create_doc_space(scenario):
    values = {"workspaceId": scenario.workspace.id, "name": "Handbook", "icon": "📘"}
    return scenario.client.post("/doc-spaces", values)


@allow_operation(NON_GUESTS)
def update_doc_space(scenario):
    return scenario.client.patch(f"/doc-spaces/{create_space_id(scenario)}", {"name": "Wiki"})


@allow_operation(ADMINS | {"member"})
def delete_doc_space(scenario):
    return scenario.client.delete(f"/doc-spaces/{create_space_id(scenario)}")


@allow_operation(NON_GUESTS)
def list_pages(scenario):
    return scenario.client.get("/docs", query={"spaceId": create_space_id(scenario)})


@allow_operation(NON_GUESTS)
def list_page_contents(scenario):
    page = factories.create_page(factories.create_space(scenario.workspace))
    return scenario.client.get("/doc-contents", query={"spaceId": page.space_id, "ids": page.id})


@allow_operation(NON_GUESTS)
def create_page(scenario):
    values = {"title": "Notes", "contentJson": factories.build_text_content_json("Text")}
    return scenario.client.post("/docs", values | {"spaceId": create_space_id(scenario)})


@allow_operation(NON_GUESTS)
def get_page(scenario):
    return scenario.client.get(create_page_path(scenario))


@allow_operation(NON_GUESTS)
def update_page(scenario):
    return scenario.client.patch(create_page_path(scenario), {"version": 1, "title": "Edited"})


@allow_operation(NON_GUESTS)
def move_page(scenario):
    return scenario.client.post(f"{create_page_path(scenario)}/move", {"parentId": None})


@allow_operation(NON_GUESTS)
def delete_page(scenario):
    return scenario.client.delete(create_page_path(scenario))


@allow_operation(NON_GUESTS)
def restore_page(scenario):
    page_path = create_page_path(scenario)
    scenario.create_client(scenario.owner).delete(page_path)
    return scenario.client.post(f"{page_path}/restore")


@allow_operation(NON_GUESTS)
def list_page_versions(scenario):
    return scenario.client.get(f"{create_page_path(scenario)}/versions")


@allow_operation(NON_GUESTS)
def get_page_version(scenario):
    return scenario.client.get(f"{create_page_path(scenario)}/versions/1")
