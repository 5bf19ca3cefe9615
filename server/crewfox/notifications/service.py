from collections.abc import Collection, Mapping
from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from crewfox.conversations.models import Conversation, ConversationUserState
from crewfox.conversations.unread import READER_STATE_JOIN
from crewfox.extensions import db
from crewfox.notifications.models import Notification, NotificationKind, NotificationSettings
from crewfox.realtime.publishing import notify_list_changed
from crewfox.workspaces.models import Membership
from crewfox.workspaces.permissions import IS_IN_USER_IDS

KINDS_EXEMPT_FROM_MUTE = (NotificationKind.MENTION, NotificationKind.ASSIGNMENT)

_INSERT_NOTIFICATIONS = insert(Notification).on_conflict_do_nothing()


def create_notifications(
    conversation: Conversation,
    user_ids_by_kind: Mapping[NotificationKind, Collection[UUID]],
    *,
    actor_id: UUID | None,
    message_id: UUID | None = None,
    task_id: UUID | None = None,
) -> None:
    """Notify each user but the actor at most once, with the first kind that they accept."""
    kinds_by_recipient: dict[UUID, NotificationKind] = {}
    for kind, user_ids in user_ids_by_kind.items():
        if candidate_ids := set(user_ids).difference([actor_id], kinds_by_recipient):
            recipient_ids = _filter_recipient_ids(conversation, kind, candidate_ids)
            kinds_by_recipient.update(dict.fromkeys(recipient_ids, kind))
    if not kinds_by_recipient:
        return
    subject = {
        "conversation_id": conversation.id,
        "actor_id": actor_id,
        "message_id": message_id,
        "task_id": task_id,
    }
    db.session.execute(
        _INSERT_NOTIFICATIONS,
        [
            {"user_id": user_id, "kind": kind, **subject}
            for user_id, kind in kinds_by_recipient.items()
        ],
    )
    notify_list_changed("notifications", kinds_by_recipient, conversation.workspace_id)


def delete_notifications(workspace_id: UUID, *conditions: ColumnElement[bool]) -> None:
    recipient_ids = db.session.scalars(
        delete(Notification).where(*conditions).returning(Notification.user_id)
    ).all()
    notify_list_changed("notifications", recipient_ids, workspace_id)


def mark_notifications_read(user_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Mark the user's notifications that match `conditions`, which may refer to `Conversation`."""
    workspace_ids = db.session.scalars(
        update(Notification)
        .where(
            Notification.user_id == user_id,
            Notification.conversation_id == Conversation.id,
            ~Notification.is_read,
            *conditions,
        )
        .values(is_read=True, is_email_pending=False)
        .returning(Conversation.__table__.c.workspace_id)
        .execution_options(synchronize_session=False)
    )
    for workspace_id in set(workspace_ids):
        notify_list_changed("notifications", [user_id], workspace_id)


def _filter_recipient_ids(
    conversation: Conversation, kind: NotificationKind, user_ids: Collection[UUID]
) -> Collection[UUID]:
    """Return those of `user_ids` who may read `conversation` and accept `kind` from it."""
    parameters = {"conversation_id": conversation.id, "user_ids": list(user_ids)}
    return db.session.scalars(_select_recipient_ids(kind), parameters).all()


@cache
def _select_recipient_ids(kind: NotificationKind) -> Select[UUID]:
    statement = (
        select(Membership.user_id)
        .select_from(READER_STATE_JOIN)
        .outerjoin(NotificationSettings, NotificationSettings.user_id == Membership.user_id)
        .where(
            Conversation.id == bindparam("conversation_id"),
            IS_IN_USER_IDS,
            getattr(NotificationSettings, kind).is_not(False),
        )
    )
    if kind not in KINDS_EXEMPT_FROM_MUTE:
        statement = statement.where(ConversationUserState.is_muted.is_not(True))
    return statement
