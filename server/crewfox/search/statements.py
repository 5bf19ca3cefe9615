"""The statements of each result type.

A function's last statement selects all matches. A frequent term makes that slow, so it may be
preceded by one that selects only the first matches of the same order, and fills a page quickly.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, or_, select

from crewfox.attachments.models import Attachment
from crewfox.auth.models import User
from crewfox.docs.models import DocPage
from crewfox.members.visibility import (
    VIEWER_WORKSPACE_ID,
    build_visibility_condition,
    build_visible_email,
)
from crewfox.messages.models import Message
from crewfox.projects.models import Project
from crewfox.search.matching import (
    TermParameters,
    TextColumn,
    build_excerpt,
    build_match_condition,
    normalize_text,
)
from crewfox.search.read_conditions import (
    IS_READABLE_MESSAGE,
    IS_READABLE_PAGE,
    IS_READABLE_PROJECT,
    IS_READABLE_TASK,
)
from crewfox.search.schemas import SearchResultType
from crewfox.tasks.models import Task
from crewfox.workspaces.models import Membership, Role

RECENT_MESSAGE_COUNT = 5000
STATEMENT_CACHE_SIZE = 128

# Its columns are named like the fields of `SearchResult`.
ResultStatement = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class SearchShape:
    """Everything that the SQL of a search depends on. All other values are parameters."""

    viewer_role: Role
    terms: tuple[TermParameters, ...]


def select_projects(shape: SearchShape) -> Iterator[ResultStatement]:
    is_name_match = build_match_condition(normalize_text(Project.name), shape.terms)
    yield (
        _select_titled_rows(Project, Project.name, Project.description, is_name_match, shape)
        .add_columns(Project.id.label("project_id"))
        .where(build_match_condition(Project.search_text, shape.terms), IS_READABLE_PROJECT)
    )


def select_tasks(shape: SearchShape) -> Iterator[ResultStatement]:
    columns = (Task.project_id, Task.id.label("task_id"))
    for statement in _select_title_matches_first(Task, Task.description, shape):
        yield statement.add_columns(*columns).where(IS_READABLE_TASK)


def select_pages(shape: SearchShape) -> Iterator[ResultStatement]:
    columns = (DocPage.space_id, DocPage.id.label("page_id"))
    for statement in _select_title_matches_first(DocPage, DocPage.plain_text, shape):
        yield statement.add_columns(*columns).where(IS_READABLE_PAGE)


def select_messages(shape: SearchShape) -> Iterator[ResultStatement]:
    is_match = and_(*map(_build_message_condition, shape.terms), IS_READABLE_MESSAGE)
    messages = select(
        Message.id,
        # Uncropped, because the app must parse its mentions and formatting first.
        Message.text.label("excerpt"),
        Message.sent_at.label("timestamp"),
        Message.kind.label("message_kind"),
        Message.sender_id,
        Message.conversation_id,
        Message.id.label("message_id"),
        Message.parent_id,
    )
    recent = (
        messages.add_columns(is_match.label("is_match"))
        .order_by(Message.sent_at.desc())
        .limit(bindparam("recent_message_count"))
        .subquery()
    )
    yield select(recent).where(recent.c.is_match).order_by(recent.c.timestamp.desc())
    # NULLS LAST rules out the `sent_at` index, through which a rare term reads the whole table.
    yield messages.where(is_match).order_by(Message.sent_at.desc().nulls_last())


def select_files(shape: SearchShape) -> Iterator[ResultStatement]:
    yield (
        select(
            Attachment.id,
            Attachment.name.label("title"),
            Attachment.uploaded_at.label("timestamp"),
            Attachment.message_id,
            Attachment.task_id,
            Attachment.page_id,
            Message.conversation_id,
            Message.parent_id,
            Task.project_id,
            DocPage.space_id,
        )
        .outerjoin(Message, Message.id == Attachment.message_id)
        .outerjoin(Task, Task.id == Attachment.task_id)
        .outerjoin(DocPage, DocPage.id == Attachment.page_id)
        .where(
            Attachment.workspace_id == VIEWER_WORKSPACE_ID,
            build_match_condition(Attachment.search_text, shape.terms),
            or_(IS_READABLE_MESSAGE, IS_READABLE_TASK, IS_READABLE_PAGE),
        )
        .order_by(Attachment.uploaded_at.desc(), Attachment.id)
    )


def select_members(shape: SearchShape) -> Iterator[ResultStatement]:
    email = func.coalesce(build_visible_email(shape.viewer_role), "")
    yield (
        select(User.id, User.display_name.label("title"), email.label("excerpt"))
        .join(Membership)
        .where(
            build_match_condition(User.search_text + " " + email, shape.terms),
            build_visibility_condition(shape.viewer_role),
        )
        .order_by(
            build_match_condition(User.search_text, shape.terms).desc(), User.search_text, User.id
        )
    )


STATEMENT_BUILDERS = {
    SearchResultType.PROJECT: select_projects,
    SearchResultType.TASK: select_tasks,
    SearchResultType.MESSAGE: select_messages,
    SearchResultType.PAGE: select_pages,
    SearchResultType.FILE: select_files,
    SearchResultType.MEMBER: select_members,
}


@lru_cache(STATEMENT_CACHE_SIZE)
def build_statements(result_type: SearchResultType, shape: SearchShape) -> list[ResultStatement]:
    """Cached, because building the statements of a search takes about as long as running them."""
    return [
        statement.offset(bindparam("offset")).limit(bindparam("limit"))
        for statement in STATEMENT_BUILDERS[result_type](shape)
    ]


def _select_title_matches_first(
    model: type[Task | DocPage], body: TextColumn, shape: SearchShape
) -> Iterator[ResultStatement]:
    is_title_match = build_match_condition(model.search_title, shape.terms)
    statement = _select_titled_rows(model, model.title, body, is_title_match, shape)
    yield statement.where(is_title_match)
    yield statement.where(build_match_condition(model.search_text, shape.terms))


def _select_titled_rows(
    model: type[Project | Task | DocPage],
    title: TextColumn,
    body: TextColumn,
    is_title_match: ColumnElement[bool],
    shape: SearchShape,
) -> ResultStatement:
    """Select the rows of `model`: matches in `title` first, then the most recently changed."""
    # As a subquery it is evaluated after the limit. A plain column would be for every match.
    excerpt = select(build_excerpt(model.search_text, title, body, shape.terms)).correlate(model)
    return select(
        model.id,
        title.label("title"),
        excerpt.label("excerpt"),
        model.updated_at.label("timestamp"),
    ).order_by(is_title_match.desc(), model.updated_at.desc(), model.id)


def _build_message_condition(term: TermParameters) -> ColumnElement[bool]:
    """Match `term` in the text. `@name` also matches the mentions of members with that name."""
    is_in_text = build_match_condition(Message.search_text, [term])
    if not term.is_mention:
        return is_in_text
    return or_(is_in_text, Message.mentioned_user_ids.overlap(term.mentioned_user_ids))
