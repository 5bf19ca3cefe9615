"""Only a user who can read a conversation can be mentioned in it."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from crewfox.auth.models import User
from crewfox.conversations.permissions import ConversationAccess, filter_conversation_reader_ids
from crewfox.extensions import db
from crewfox.mentions import UNKNOWN_USER_NAME, find_mentioned_user_ids
from crewfox.workspaces.models import Membership, Role


def replace_disallowed_mentions(
    access: ConversationAccess, text: str, previous_text: str = ""
) -> str:
    """Return `text` with each new mention of a non-reader replaced by a plain "@name".

    The message is not rejected, because it can have been queued before that user lost access.
    A mention that `previous_text` already has is kept.
    """
    user_ids = find_mentioned_user_ids(text) - find_mentioned_user_ids(previous_text)
    if user_ids:
        user_ids -= set(filter_conversation_reader_ids(access.conversation.id, user_ids))
    if not user_ids:
        return text
    # A guest must not be able to resolve an id to a name.
    names = {} if access.role is Role.GUEST else _load_display_names(access, user_ids)
    for user_id in user_ids:
        text = text.replace(f"<@{user_id}>", f"@{names.get(user_id, UNKNOWN_USER_NAME)}")
    return text


def _load_display_names(access: ConversationAccess, user_ids: Collection[UUID]) -> dict[UUID, str]:
    members = db.session.execute(
        select(User.id, User.display_name)
        .join(Membership)
        .where(Membership.workspace_id == access.conversation.workspace_id, User.id.in_(user_ids))
    )
    return {member.id: member.display_name for member in members}
