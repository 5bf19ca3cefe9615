"""Revisions of scopes: a project's tasks, a conversation's messages, a doc space's pages."""

from functools import cache
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    ForeignKey,
    Text,
    Update,
    bindparam,
    case,
    cast,
    func,
    select,
    update,
)
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, aliased, mapped_column

from crewfox.errors import NotFoundError
from crewfox.extensions import db
from crewfox.models import Base, UuidPrimaryKey
from crewfox.realtime.publishing import SCOPE_CHANNEL


class Scope(Base):
    """The base of the models that sync by change set."""

    __abstract__ = True

    id: Mapped[UuidPrimaryKey] = mapped_column(sort_order=-1)
    # NULL in a deleted scope, which no permission loader returns. See `scope_deletion`.
    workspace_id: Mapped[UUID] = mapped_column(
        ForeignKey("workspaces.id", ondelete="CASCADE"), nullable=True, index=True
    )
    revision: Mapped[int] = mapped_column(default=0, server_default="0")
    # Identifies the transaction that last incremented `revision`.
    revision_transaction: Mapped[str | None] = mapped_column(deferred=True)

    @hybrid_property
    def is_deleted(self) -> bool:
        return self.workspace_id is None

    @is_deleted.inplace.expression
    @classmethod
    def _is_deleted_expression(cls) -> ColumnElement[bool]:
        return cls.workspace_id.is_(None)


def increment_revision(scope: Scope, event_type: str) -> int:
    """Lock and reload `scope`, and return the revision to set on the rows that the caller changes.

    Call this before reading those rows. To avoid deadlocks, lock projects, then conversations,
    then doc spaces, each by ascending id. The commit publishes a change set as `event_type`.

    Repeated calls in one transaction return the same revision. All state is in PostgreSQL, so a
    savepoint rollback undoes both the increment and its notification.
    """
    model = type(scope)
    reloaded_scope = db.session.scalar(
        _select_incremented_scope(model), {"scope_id": scope.id, "event_type": event_type}
    )
    if reloaded_scope is None:
        raise NotFoundError(f"{model.__name__} {scope.id} does not exist.")
    return scope.revision


def lock_scope(scope: Scope) -> None:
    """Lock and reload `scope` like `increment_revision`, but keep its revision."""
    model = type(scope)
    reloaded_scope = db.session.scalar(
        select(model)
        .where(model.id == scope.id, ~model.is_deleted)
        .with_for_update(key_share=True, of=model)
        .execution_options(populate_existing=True)
    )
    if reloaded_scope is None:
        raise NotFoundError(f"{model.__name__} {scope.id} does not exist.")


def build_revision_increment(model: type[Scope]) -> Update:
    """Return the UPDATE of `increment_revision`, with parameters `scope_id` and `event_type`."""
    # A transaction id alone can recur after a restore into another cluster.
    transaction = func.concat(func.pg_current_xact_id(), "@", func.transaction_timestamp())
    payload = func.json_build_array(cast(bindparam("event_type"), Text), model.id, model.revision)
    return (
        update(model)
        .where(model.id == bindparam("scope_id"), ~model.is_deleted)
        .values(
            revision=case(
                (model.revision_transaction == transaction, model.revision),
                else_=model.revision + 1,
            ),
            revision_transaction=transaction,
        )
        # PostgreSQL delivers identical notifications of one transaction once.
        .returning(model.__table__, func.pg_notify(SCOPE_CHANNEL, cast(payload, Text)))
    )


@cache
def _select_incremented_scope(model: type[Scope]) -> Executable:
    # The ORM copies a top-level UPDATE at each execution, which nearly doubles its CPU time.
    incremented_scope = aliased(model, build_revision_increment(model).cte())
    return select(incremented_scope).execution_options(populate_existing=True)
