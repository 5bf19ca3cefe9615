from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, and_, any_, literal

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
        project_ids = self._load_ids(Project, select_readable_project_ids(viewer.user_id))
        conversation_ids = self._load_ids(
            Conversation, select_readable_conversation_ids(viewer.user_id)
        )
        space_ids = self._load_ids(DocSpace, select_readable_space_ids(viewer.user_id))

        self.project = Project.id == any_(project_ids)
        self.task = and_(Task.project_id == any_(project_ids), Task.deleted_at.is_(None))
        # A deleted message has no text and no attachments.
        self.message = Message.conversation_id == any_(conversation_ids)
        self.page = and_(DocPage.space_id == any_(space_ids), DocPage.deleted_at.is_(None))

    def _load_ids(
        self, model: type[Project | Conversation | DocSpace], readable_ids: Select[UUID]
    ) -> ColumnElement[Sequence[UUID]]:
        """Return the ids as a literal. The planner cannot estimate a subquery's selectivity."""
        statement = readable_ids.where(model.workspace_id == self.viewer.workspace_id)
        return literal(db.session.scalars(statement).all(), ARRAY(Uuid))
