from crewfox.config import build_public_url, get_settings
from crewfox.invites.models import INVITE_LIFETIME, Invite
from crewfox.mail.service import MailContent, MailLink
from crewfox.workspaces.models import Role

ROLE_PHRASES = {Role.ADMIN: "an admin", Role.MEMBER: "a member", Role.GUEST: "a guest"}


def build_invite_mail(invite: Invite) -> MailContent:
    inviter_name = invite.inviter_name or "A teammate"
    links = [MailLink("View invite", build_public_url(f"/join/{invite.id}"))]
    if download_url := get_settings().app_download_url:
        links.append(MailLink("Get the Crewfox app", str(download_url)))
    return MailContent(
        subject=f"{inviter_name} invited you to {invite.workspace_name} on Crewfox",
        heading=f"Join {invite.workspace_name}",
        paragraphs=[
            f"{inviter_name} invited you to {invite.workspace_name} as "
            f"{ROLE_PHRASES[invite.role]}. Crewfox keeps the team's projects and chat together.",
            f"Sign in or create an account with {invite.email} to accept.",
        ],
        links=links,
        footer=f"This invite expires in {INVITE_LIFETIME.days} days.",
    )
