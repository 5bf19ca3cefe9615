from pydantic import MISSING

from crewfox import signals
from crewfox.auth.challenges import delete_challenge
from crewfox.auth.models import SessionToken, User
from crewfox.auth.tokens import revoke_tokens
from crewfox.errors import ConflictError
from crewfox.extensions import db
from crewfox.invites.service import delete_received_invites
from crewfox.mail.service import delete_queued_mail
from crewfox.profile.schemas import UserPatch
from crewfox.workspaces.models import Role
from crewfox.workspaces.permissions import (
    list_member_ids,
    list_workspace_ids,
    load_locked_membership,
)
from crewfox.workspaces.service import delete_workspace, notify_profile_changed, remove_member


def update_profile(user: User, patch: UserPatch) -> None:
    if patch.display_name is not MISSING:
        user.display_name = patch.display_name
    notify_profile_changed(user.id)


def delete_account(user: User) -> None:
    for workspace_id in list_workspace_ids(user.id):
        membership = load_locked_membership(user.id, workspace_id)
        if membership.role is not Role.OWNER:
            remove_member(membership)
        elif len(list_member_ids(workspace_id)) == 1:
            delete_workspace(workspace_id)
        else:
            raise ConflictError(
                f"Workspace {workspace_id} has other members. Transfer or delete it first.",
                code="owns_shared_workspace",
            )

    delete_received_invites(user.email)
    delete_challenge(user.email)
    delete_queued_mail(user.email)
    revoke_tokens(SessionToken.user_id == user.id)
    signals.user_deleted.send(user.id)
    db.session.delete(user)
