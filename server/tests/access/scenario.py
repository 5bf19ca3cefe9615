from functools import cached_property

from crewfox.extensions import db
from crewfox.projects.models import ProjectMember
from crewfox.workspaces.models import Role
from tests.support.factories import create_member, create_user, create_workspace


class Scenario:
    """A workspace, its users and one private project. `client` calls as `caller`.

    Everything but the workspace and the caller is created on first use.
    """

    def __init__(self, create_client, caller_name):
        self.create_client = create_client
        self.owner = create_user()
        self.workspace = create_workspace(self.owner)
        self.caller = None if caller_name == "anonymous" else getattr(self, caller_name)
        self.client = create_client(self.caller)

    @cached_property
    def admin(self):
        return create_member(self.workspace, Role.ADMIN)

    @cached_property
    def member(self):
        """The creator of `project`."""
        return create_member(self.workspace)

    @cached_property
    def unlisted_member(self):
        return create_member(self.workspace)

    @cached_property
    def guest(self):
        """A guest who is listed in `project`."""
        return create_member(self.workspace, Role.GUEST)

    @cached_property
    def outsider(self):
        """The owner of another workspace."""
        user = create_user()
        create_workspace(user)
        return user

    @cached_property
    def project(self):
        values = {"workspaceId": self.workspace.id, "name": "Private", "isPrivate": True}
        project = self.create_resource(self.member, "/projects", values)
        db.session.add(ProjectMember(project_id=project["id"], user_id=self.guest.id))
        return project

    def create_resource(self, user, path, values):
        """POST `values` as `user`, and return the JSON of the successful response."""
        response = self.create_client(user).post(path, values)
        assert response.status_code in (200, 201), response.json
        return response.json
