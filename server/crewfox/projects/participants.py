from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert

from crewfox.extensions import db
from crewfox.projects.events import notify_guest_member_lists
from crewfox.projects.models import Project, ProjectParticipant
from crewfox.projects.permissions import PROJECT_READ_CONDITION
from crewfox.workspaces.models import Membership
from crewfox.workspaces.permissions import IS_IN_USER_IDS

# Every write to a project's tasks or chat runs this statement, so it is built once.
_INSERT_PARTICIPANTS = (
    insert(ProjectParticipant.__table__)
    .from_select(
        ["project_id", "user_id"],
        select(Project.id, Membership.user_id)
        .join(Membership, PROJECT_READ_CONDITION)
        .where(
            Project.id == bindparam("scope_id"),
            IS_IN_USER_IDS,
        ),
    )
    .on_conflict_do_nothing()
    .returning(ProjectParticipant.__table__.c.user_id)
)
_SELECT_PARTICIPANT = select(ProjectParticipant.user_id).filter_by(
    project_id=bindparam("project_id"), user_id=bindparam("user_id")
)


def is_participant(project_id: UUID, user_id: UUID) -> bool:
    parameters = {"project_id": project_id, "user_id": user_id}
    return db.session.scalar(_SELECT_PARTICIPANT, parameters) is not None


def record_participants(project_id: UUID, user_ids: Collection[UUID]) -> None:
    """Make those of `user_ids` who may read the project visible to its guests."""
    parameters = {"scope_id": project_id, "user_ids": list(user_ids)}
    if db.session.scalars(_INSERT_PARTICIPANTS, parameters).all():
        notify_guest_member_lists(db.session.get_one(Project, project_id))
