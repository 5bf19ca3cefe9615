from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, cast, func, select

from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import select_readable_conversation_ids
from crewfox.docs.models import DocPage, DocSpace
from crewfox.docs.permissions import select_readable_space_ids
from crewfox.extensions import db
from crewfox.messages.models import Message
from crewfox.projects.models import Project
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership


class ReadConditions:
    """What `viewer` may read in their workspace, by the rules that guard each resource."""

    def __init__(self, viewer: Membership) -> None:
        self.viewer = viewer
        statement = select(
            self._join_ids(Project, select_readable_project_ids(viewer.user_id)),
            self._join_ids(Conversation, select_readable_conversation_ids(viewer.user_id)),
            self._join_ids(DocSpace, select_readable_space_ids(viewer.user_id)),
        )
        # The ids are loaded first, because the planner cannot estimate a subquery's selectivity.
        joined_ids = db.session.execute(statement).one()
        project_ids, conversation_ids, space_ids = map(_split_ids, joined_ids)

        self.project = Project.id == any_(project_ids)
        self.task = and_(Task.project_id == any_(project_ids), Task.deleted_at.is_(None))
        # A deleted message has no text and no attachments.
        self.message = Message.conversation_id == any_(conversation_ids)
        self.page = and_(DocPage.space_id == any_(space_ids), DocPage.deleted_at.is_(None))

    def _join_ids(
        self, model: type[Project | Conversation | DocSpace], readable_ids: Select[UUID]
    ) -> ColumnElement[str]:
        """Select the ids as one string. psycopg would encode a list again for each statement."""
        ids = readable_ids.where(model.workspace_id == self.viewer.workspace_id)
        return func.array_to_string(func.array(ids.scalar_subquery()), ",")


def _split_ids(joined_ids: str) -> ColumnElement[Sequence[UUID]]:
    return cast(func.string_to_array(joined_ids, ","), ARRAY(Uuid))
