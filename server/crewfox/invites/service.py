from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select

from crewfox import signals
from crewfox.auth.models import User
from crewfox.clock import get_current_time
from crewfox.errors import ConflictError, ValidationFailedError
from crewfox.extensions import db
from crewfox.invites.mail import build_invite_mail
from crewfox.invites.models import INVITE_LIFETIME, Invite, InviteStatus
from crewfox.invites.queries import list_unanswered_invites
from crewfox.invites.schemas import InviteBatch, InviteCreate
from crewfox.jobs import register_job
from crewfox.mail.service import enqueue_mail
from crewfox.projects.models import Project
from crewfox.rate_limits import RateLimit
from crewfox.realtime.publishing import notify_list_changed
from crewfox.workspaces.models import Membership, Role, Workspace
from crewfox.workspaces.permissions import list_member_ids
from crewfox.workspaces.service import add_member

MAILS_PER_INVITER = RateLimit("invite mails per inviter", 1000, timedelta(days=1))
MAILS_PER_INVITEE = RateLimit("invite mails per e-mail address", 10, timedelta(hours=1))


def create_invites(workspace: Workspace, inviter: User, values: InviteCreate) -> InviteBatch:
    """Invite each address that is not a member's. The caller holds the workspace's lock."""
    _validate_project_ids(workspace.id, values)
    # Locked before the members are read, so that a concurrent acceptance is seen as one of them.
    earlier_invites = db.session.scalars(
        select(Invite)
        .where(Invite.workspace_id == workspace.id, Invite.email.in_(values.emails))
        .with_for_update(of=Invite)
    )
    invites_by_email = {invite.email: invite for invite in earlier_invites}
    member_emails = db.session.scalars(
        select(User.email)
        .join(Membership)
        .where(Membership.workspace_id == workspace.id, User.email.in_(values.emails))
    ).all()

    invites = []
    for email in sorted(set(values.emails).difference(member_emails)):
        # An earlier invite keeps its id, so the link in its mail stays valid.
        invite = invites_by_email.get(email) or Invite(id=uuid4(), workspace=workspace, email=email)
        invite.role = values.role
        invite.project_ids = list(dict.fromkeys(values.project_ids))
        _send_invite(invite, inviter)
        invites.append(invite)
    _notify_invites_changed(workspace.id, values.emails)
    return InviteBatch(items=invites, existing_member_emails=member_emails)


def resend_invite(invite: Invite, inviter: User) -> None:
    _require_status(invite, InviteStatus.PENDING, InviteStatus.EXPIRED)
    _send_invite(invite, inviter)
    _notify_invites_changed(invite.workspace_id, [invite.email])


def accept_invite(invite: Invite, user_id: UUID) -> None:
    _record_response(invite, InviteStatus.ACCEPTED)
    add_member(invite.workspace_id, user_id, invite.role, invite.project_ids)


def decline_invite(invite: Invite) -> None:
    _record_response(invite, InviteStatus.DECLINED)


def delete_invite(invite: Invite) -> None:
    db.session.delete(invite)
    _notify_invites_changed(invite.workspace_id, [invite.email])


def delete_received_invites(email: str) -> None:
    for invite in db.session.scalars(select(Invite).where(Invite.email == email)):
        delete_invite(invite)


@signals.workspace_deleted.connect
def notify_workspace_invitees(workspace_id: UUID) -> None:
    emails = [invite.email for invite in list_unanswered_invites(workspace_id)]
    _notify_invitees(emails)


@register_job(interval=timedelta(days=1))
def delete_answered_invites() -> None:
    """No list shows these invites, and each holds an e-mail address."""
    db.session.execute(
        delete(Invite).where(Invite.response.is_not(None), Invite.expires_at < get_current_time())
    )


def _validate_project_ids(workspace_id: UUID, values: InviteCreate) -> None:
    if values.role is Role.GUEST and not values.project_ids:
        raise ValidationFailedError.for_field(
            "projectIds", "must not be empty when role is guest", code="guest_project_required"
        )
    known_ids = db.session.scalars(
        select(Project.id).where(
            Project.workspace_id == workspace_id, Project.id.in_(values.project_ids)
        )
    )
    if not set(values.project_ids).issubset(known_ids):
        raise ValidationFailedError.for_field(
            "projectIds", f"must hold only projects of workspace {workspace_id}"
        )


def _send_invite(invite: Invite, inviter: User) -> None:
    MAILS_PER_INVITER.record_hit(inviter.id)
    MAILS_PER_INVITEE.record_hit(invite.email)
    invite.inviter = inviter
    invite.response = None
    invite.expires_at = get_current_time() + INVITE_LIFETIME
    db.session.add(invite)
    enqueue_mail(invite.email, build_invite_mail(invite))


def _record_response(invite: Invite, response: InviteStatus) -> None:
    _require_status(invite, InviteStatus.PENDING)
    invite.response = response
    _notify_invites_changed(invite.workspace_id, [invite.email])


def _require_status(invite: Invite, *allowed_statuses: InviteStatus) -> None:
    if invite.status not in allowed_statuses:
        raise ConflictError(
            f"Invite {invite.id} has the status {invite.status}.", code=f"invite_{invite.status}"
        )


def _notify_invites_changed(workspace_id: UUID, emails: list[str]) -> None:
    _notify_invitees(emails)
    notify_list_changed("workspaceInvites", list_member_ids(workspace_id, Role.ADMIN), workspace_id)


def _notify_invitees(emails: list[str]) -> None:
    user_ids = db.session.scalars(select(User.id).where(User.email.in_(emails)))
    notify_list_changed("invites", user_ids)
