"""What the viewer may read in their workspace, by the rules that guard each resource.

A statement that uses these conditions needs the parameters from `load_readable_ids`.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    Select,
    Text,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    select,
)

from crewfox.conversations.models import Conversation
from crewfox.conversations.permissions import select_readable_conversation_ids
from crewfox.docs.models import DocPage, DocSpace
from crewfox.docs.permissions import select_readable_space_ids
from crewfox.members.visibility import VIEWER_ID, VIEWER_WORKSPACE_ID, build_viewer_parameters
from crewfox.messages.models import Message
from crewfox.projects.models import Project
from crewfox.projects.permissions import select_readable_project_ids
from crewfox.rows import Row, load_rows
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership


def _join_ids(
    model: type[Project | Conversation | DocSpace], readable_ids: Select[UUID]
) -> ColumnElement[str]:
    """Select the ids as one string. psycopg would encode a list again for each statement."""
    ids = readable_ids.where(model.workspace_id == VIEWER_WORKSPACE_ID)
    return func.array_to_string(func.array(ids.scalar_subquery()), ",")


def _split_ids(parameter_name: str) -> ColumnElement[Sequence[UUID]]:
    return cast(func.string_to_array(bindparam(parameter_name, type_=Text), ","), ARRAY(Uuid))


_SELECT_READABLE_IDS = select(
    _join_ids(Project, select_readable_project_ids(VIEWER_ID)).label("project_ids"),
    _join_ids(Conversation, select_readable_conversation_ids(VIEWER_ID)).label("conversation_ids"),
    _join_ids(DocSpace, select_readable_space_ids(VIEWER_ID)).label("space_ids"),
)

IS_READABLE_PROJECT = Project.id == any_(_split_ids("project_ids"))
IS_READABLE_TASK = and_(
    Task.project_id == any_(_split_ids("project_ids")), Task.deleted_at.is_(None)
)
# A deleted message has no text and no attachments.
IS_READABLE_MESSAGE = Message.conversation_id == any_(_split_ids("conversation_ids"))
IS_READABLE_PAGE = and_(
    DocPage.space_id == any_(_split_ids("space_ids")), DocPage.deleted_at.is_(None)
)


def load_readable_ids(viewer: Membership) -> Row:
    """The ids are loaded first, because the planner cannot estimate a subquery's selectivity."""
    (joined_ids,) = load_rows(_SELECT_READABLE_IDS, **build_viewer_parameters(viewer))
    return joined_ids
