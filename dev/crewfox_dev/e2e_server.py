"""The entry point of the end-to-end tests' server. It adds the routes of their fixtures.

Through the public routes, each fixture would wait for mail and count against the rate limits.
"""

from uuid import UUID

from flask import Blueprint, Flask

from crewfox.api import operation
from crewfox.auth.schemas import AuthResult
from crewfox.caller import get_current_user_id
from crewfox.schemas import Schema
from crewfox.workspaces.models import Role
from crewfox.workspaces.service import add_member
from crewfox_dev.accounts import create_account
from crewfox_dev.server import create_dev_app

blueprint = Blueprint("e2e", __name__, url_prefix="/e2e")


class UserFixture(Schema):
    email: str
    display_name: str
    password: str | None = None


class MembershipFixture(Schema):
    workspace_id: UUID
    role: Role
    project_ids: list[UUID]


@blueprint.post("/users")
@operation(is_public=True)
def create_user(json: UserFixture) -> AuthResult:
    return create_account(json.email, json.display_name, json.password)


@blueprint.post("/memberships")
@operation()
def join_workspace(json: MembershipFixture) -> None:
    add_member(json.workspace_id, get_current_user_id(), json.role, json.project_ids)


def create_e2e_app() -> Flask:
    app = create_dev_app()
    app.register_blueprint(blueprint)
    return app
