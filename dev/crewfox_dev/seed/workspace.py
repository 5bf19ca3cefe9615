import json
from pathlib import Path
from uuid import UUID

from flask import Flask

from crewfox.extensions import db
from crewfox.workspaces.models import Role
from crewfox.workspaces.service import add_member
from crewfox_dev.accounts import create_account
from crewfox_dev.seed.context import SeedContext, SeedUser, backdate_requests

TEST_ACCOUNTS = json.loads((Path(__file__).parents[2] / "testAccounts.json").read_bytes())


def seed_workspace(app: Flask) -> SeedContext:
    """Create the test accounts, and the workspace of all but the guest."""
    with backdate_requests(days=45):
        users = {key: _create_user(app, account) for key, account in TEST_ACCOUNTS["users"].items()}
        workspace = users["maya"].post("/workspaces", {"name": "Acme Design", "timeZone": "UTC"})
        for key, account in TEST_ACCOUNTS["users"].items():
            if account["role"] in (Role.ADMIN, Role.MEMBER):
                join_workspace(users[key], workspace["id"], Role(account["role"]))
    return SeedContext(
        workspace_id=workspace["id"],
        maya=users["maya"],
        jonas=users["jonas"],
        priya=users["priya"],
        tomas=users["tomas"],
        elena=users["elena"],
    )


def join_workspace(user: SeedUser, workspace_id: str, role: Role, *project_ids: str) -> None:
    """Add `user` without an invite, whose mail would be printed at the first start."""
    with user.app.app_context():
        add_member(UUID(workspace_id), UUID(user.id), role, list(map(UUID, project_ids)))
        db.session.commit()


def _create_user(app: Flask, account: dict[str, str]) -> SeedUser:
    with app.app_context():
        result = create_account(account["email"], account["displayName"], TEST_ACCOUNTS["password"])
        db.session.commit()
    return SeedUser(app, str(result.user.id), result.token)
