from crewfox_dev.seed.context import SeedContext, backdate_requests

PRIVATE_PROJECT_NAMES = ("Launch", "Hiring")

FIELDS_BY_PROJECT_NAME: dict[str, list[dict[str, object]]] = {
    "Launch": [{"name": "Estimate", "type": "number"}],
    "Harbour Café": [
        {"name": "Format", "type": "select", "options": ["Print", "Signage", "Web", "Packaging"]},
        {"name": "Budget", "type": "number"},
        {"name": "Approved", "type": "checkbox"},
        {"name": "Reviewer", "type": "person"},
        {"name": "Print date", "type": "date"},
        {"name": "Supplier", "type": "text"},
    ],
}


def seed_projects(context: SeedContext) -> None:
    maya, jonas, priya, tomas = context.maya, context.jonas, context.priya, context.tomas
    for name, description, creator, members in (
        ("Studio move", "New desks, same coffee", jonas, [tomas]),
        ("Hiring", "A designer by April", maya, [priya]),
        ("Harbour Café", "Brand and menus for the client", priya, [tomas, jonas]),
        ("Website refresh", "New pages, faster loading", tomas, [maya]),
        ("Launch", "Everything for the spring release", maya, [jonas, priya, tomas]),
    ):
        values = {
            "workspaceId": context.workspace_id,
            "name": name,
            "description": description,
            "isPrivate": name in PRIVATE_PROJECT_NAMES,
        }
        with backdate_requests(days=21):
            project_id = creator.post("/projects", values)["id"]
            for member in members:
                creator.post(f"/projects/{project_id}/members", {"userIds": [member.id]})
            for field in FIELDS_BY_PROJECT_NAME.get(name, []):
                creator.post("/fields", {"projectId": project_id, **field})
        context.project_ids_by_name[name] = project_id
