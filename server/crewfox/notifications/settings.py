from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from crewfox.extensions import db
from crewfox.notifications.models import NotificationSettings
from crewfox.notifications.schemas import NotificationSettingsPatch, NotificationSettingsSchema
from crewfox.realtime.publishing import notify_list_changed


def get_notification_settings(user_id: UUID) -> NotificationSettingsSchema:
    settings = db.session.get(NotificationSettings, user_id)
    return NotificationSettingsSchema.model_validate(settings or {})


def update_notification_settings(user_id: UUID, patch: NotificationSettingsPatch) -> None:
    if changes := patch.model_dump(by_alias=False):
        db.session.execute(
            insert(NotificationSettings)
            .values(user_id=user_id, **changes)
            .on_conflict_do_update(index_elements=["user_id"], set_=changes)
        )
        notify_list_changed("notifications", [user_id])
