from crewfox.workspaces.models import Role
from crewfox_dev.seed.context import SeedContext, backdate_requests
from crewfox_dev.seed.workspace import join_workspace


def seed_guests(context: SeedContext) -> None:
    project_ids = [context.project_ids_by_name["Harbour Café"]]
    with backdate_requests(days=20):
        join_workspace(context.elena, context.workspace_id, Role.GUEST, *project_ids)
    with backdate_requests(days=2):
        context.maya.post(
            "/invites",
            {
                "workspaceId": context.workspace_id,
                "emails": ["sam@example.org"],
                "role": Role.GUEST,
                "projectIds": project_ids,
            },
        )
