"""Deletes scopes in two steps, because a cascade through a million messages outlasts a request.

The request clears the scope's `workspace_id`. That ends all access, since every permission derives
from a membership of the workspace. A job then erases the rows.
"""

import time
from datetime import timedelta
from uuid import UUID

from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnElement, delete, exists, func, select, text, update
from sqlalchemy.exc import OperationalError

from crewfox.conversations.models import Conversation
from crewfox.docs.models import DocSpace
from crewfox.extensions import db
from crewfox.jobs import register_job
from crewfox.messages.models import Message
from crewfox.projects.models import Project
from crewfox.revisions import Scope

MESSAGE_BATCH_SIZE = 2000
# No batch starts after this time, because a shutdown waits for the run.
MAX_RUN_SECONDS = 8

_HAS_CONVERSATION = exists().where(Conversation.project_id == Project.id)
_TRY_ERASURE_LOCK = select(func.pg_try_advisory_xact_lock(func.hashtext("crewfox.scope_deletion")))
# Deleting a workspace or an account cascades to a batch's rows in another order. The batch gives up
# before PostgreSQL's `deadlock_timeout` of 1 s, which could fail the request instead.
_SET_LOCK_TIMEOUT = text("SET LOCAL lock_timeout = '100ms'")


def delete_scopes(model: type[Scope], condition: ColumnElement[bool]) -> None:
    """Lock and delete the scopes that match `condition`. See `increment_revision` for the order."""
    locked_ids = (
        select(model.id).where(condition).order_by(model.id).with_for_update(key_share=True)
    )
    db.session.execute(
        update(model)
        .where(model.id.in_(locked_ids))
        .values(workspace_id=None)
        .execution_options(synchronize_session=False)
    )


def delete_workspace_scopes(workspace_id: UUID) -> None:
    for model in (Project, Conversation, DocSpace):
        delete_scopes(model, model.workspace_id == workspace_id)


@register_job(interval=timedelta(seconds=10))
def erase_deleted_scopes() -> None:
    """Commit one batch at a time. Only one process erases, which limits the database's load."""
    deadline = time.monotonic() + MAX_RUN_SECONDS
    try:
        while time.monotonic() < deadline and _begin_batch() and _erase_batch():
            db.session.commit()
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
        # The next run repeats the batch.
        db.session.rollback()


def _begin_batch() -> bool:
    """Return whether this process may erase."""
    db.session.execute(_SET_LOCK_TIMEOUT)
    return bool(db.session.scalar(_TRY_ERASURE_LOCK))


def _erase_batch() -> bool:
    """Erase some messages or one scope, and return whether there was anything to erase."""
    if conversation_id := _find_deleted_id(Conversation):
        if _erase_newest_messages(conversation_id) < MESSAGE_BATCH_SIZE:
            db.session.execute(delete(Conversation).filter_by(id=conversation_id))
    # A project waits for its conversation, because it would cascade to all messages at once.
    elif project_id := _find_deleted_id(Project, ~_HAS_CONVERSATION):
        db.session.execute(delete(Project).filter_by(id=project_id))
    elif space_id := _find_deleted_id(DocSpace):
        db.session.execute(delete(DocSpace).filter_by(id=space_id))
    else:
        return False
    return True


def _find_deleted_id(model: type[Scope], *conditions: ColumnElement[bool]) -> UUID | None:
    return db.session.scalar(select(model.id).where(model.is_deleted, *conditions).limit(1))


def _erase_newest_messages(conversation_id: UUID) -> int:
    """Return the row count. A reply is newer than its parent, so no cascade enlarges the batch."""
    message_ids = (
        select(Message.id)
        .where(Message.conversation_id == conversation_id)
        .order_by(Message.sequence.desc())
        .limit(MESSAGE_BATCH_SIZE)
    )
    statement = delete(Message).where(Message.id.in_(message_ids))
    return db.session.connection().execute(statement).rowcount
