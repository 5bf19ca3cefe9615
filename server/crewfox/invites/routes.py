from http import HTTPStatus
from uuid import UUID

from flask import Blueprint, Response

from crewfox.api import operation
from crewfox.auth.tokens import load_current_user
from crewfox.caller import allow_anonymous, get_current_user_id
from crewfox.invites import queries, service
from crewfox.invites.permissions import load_manageable_invite, load_received_invite
from crewfox.invites.schemas import InviteBatch, InviteCreate, InviteList, InviteSchema
from crewfox.landing_pages import render_landing_page
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import load_locked_membership, load_membership
from crewfox.workspaces.queries import get_workspace
from crewfox.workspaces.schemas import WorkspaceSchema

blueprint = Blueprint("invites", __name__)


@blueprint.get("/invites")
@operation()
def list_invites() -> InviteList:
    """List the pending invites to the caller's address."""
    return InviteList(items=queries.list_pending_invites(get_current_user_id()))


@blueprint.get("/workspaces/<uuid:workspace_id>/invites")
@operation()
def list_workspace_invites(workspace_id: UUID) -> InviteList:
    """List a workspace's pending and expired invites."""
    load_membership(get_current_user_id(), workspace_id, Role.ADMIN)
    return InviteList(items=queries.list_unanswered_invites(workspace_id))


@blueprint.post("/invites")
@operation(status=HTTPStatus.CREATED)
def create_invites(json: InviteCreate) -> InviteBatch:
    """Invite addresses to a workspace, replacing their earlier invites."""
    membership = load_locked_membership(get_current_user_id(), json.workspace_id, Role.ADMIN)
    return service.create_invites(membership.workspace, membership.user, json)


@blueprint.get("/invites/<uuid:invite_id>")
@operation()
def get_invite(invite_id: UUID) -> InviteSchema:
    """Return an invite to the caller's address, in any status."""
    return InviteSchema.model_validate(load_received_invite(get_current_user_id(), invite_id))


@blueprint.post("/invites/<uuid:invite_id>/accept")
@operation()
def accept_invite(invite_id: UUID) -> WorkspaceSchema:
    """Join the workspace of a pending invite."""
    user_id = get_current_user_id()
    invite = load_received_invite(user_id, invite_id)
    service.accept_invite(invite, user_id)
    return get_workspace(user_id, invite.workspace_id)


@blueprint.post("/invites/<uuid:invite_id>/decline")
@operation()
def decline_invite(invite_id: UUID) -> None:
    """Decline a pending invite."""
    service.decline_invite(load_received_invite(get_current_user_id(), invite_id))


@blueprint.post("/invites/<uuid:invite_id>/resend")
@operation()
def resend_invite(invite_id: UUID) -> InviteSchema:
    """Mail a pending or expired invite again, and restart its lifetime."""
    invite = load_manageable_invite(get_current_user_id(), invite_id)
    service.resend_invite(invite, load_current_user())
    return InviteSchema.model_validate(invite)


@blueprint.delete("/invites/<uuid:invite_id>")
@operation()
def revoke_invite(invite_id: UUID) -> None:
    """Delete an invite."""
    service.delete_invite(load_manageable_invite(get_current_user_id(), invite_id))


@blueprint.get("/join/<uuid:invite_id>")
@allow_anonymous
def show_invite_page(invite_id: UUID) -> Response:
    return render_landing_page(
        heading="You're invited",
        hint="Open Crewfox and sign in with the e-mail address that received this invite.",
        app_path=f"invites/{invite_id}",
        # An invitee may not have the app, and a redirect would then show a browser error.
        is_redirect=False,
    )
