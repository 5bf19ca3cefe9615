from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.invites import queries
from crewfox.invites.schemas import InviteList

blueprint = Blueprint("invites", __name__)


@blueprint.get("/invites")
@operation()
def list_invites() -> InviteList:
    """List the pending invites to the caller's address."""
    return InviteList.model_validate({"items": queries.list_pending_invites(get_current_user_id())})
