"""Factories for accounts and workspaces. Each one commits."""

from uuid import uuid4

from crewfox.auth.models import User
from crewfox.auth.tokens import issue_token
from crewfox.extensions import db
from crewfox.workspaces import service
from crewfox.workspaces.models import Role


def create_user(**values):
    defaults = {"email": f"{uuid4().hex}@example.com", "display_name": "Test User"}
    user = User(**defaults | values)
    db.session.add(user)
    db.session.commit()
    return user


def create_token(user):
    token = issue_token(user.id)
    db.session.commit()
    return token


def create_workspace(owner=None, name="Acme Design", time_zone="UTC"):
    workspace = service.create_workspace((owner or create_user()).id, name, time_zone)
    db.session.commit()
    return workspace


def create_member(workspace, role=Role.MEMBER, project_ids=(), **user_values):
    """Create a user who has joined `workspace`, and return the user."""
    user = create_user(**user_values)
    service.add_member(workspace.id, user.id, Role(role), project_ids)
    db.session.commit()
    return user
