from contextlib import contextmanager
from contextvars import ContextVar
from uuid import uuid4

import psycopg
from flask import current_app
from sqlalchemy import Engine, event, func, inspect, select, text

from benchmarks.database import build_database_url
from crewfox import jobs
from crewfox.extensions import db
from crewfox.models import Base

# One list for each enclosing `record_queries` block.
statement_lists = ContextVar("statement_lists", default=())


def execute_on_server(statement):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(statement)


@contextmanager
def create_temporary_database():
    """Yield the URL of a new, empty database on the server at DATABASE_URL."""
    database_name = f"crewfox_test_{uuid4().hex}"
    execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        # Commits stay real and visible to other connections; they only skip the disk flush.
        execute_on_server(f"ALTER DATABASE {database_name} SET synchronous_commit = off")
        yield build_database_url(database_name)
    finally:
        execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


def delete_all_rows():
    """Empty every table in one statement, at whose end the foreign keys are checked."""
    deletions = ", ".join(
        f'deleted_{name} AS (DELETE FROM "{name}")' for name in Base.metadata.tables
    )
    db.session.execute(text(f"WITH {deletions} SELECT"))
    db.session.commit()


def terminate_other_connections():
    """Terminate this role's connections to the test database, except the session's own."""
    db.session.execute(
        text("""
            SELECT pg_terminate_backend(pid) FROM pg_stat_activity
            WHERE datname = current_database() AND usename = session_user
                AND pid <> pg_backend_pid()
        """)
    )
    db.session.commit()


def is_blocking_other_session(connection):
    """Return whether another session waits for a lock that `connection` holds."""
    statement = text("""
        SELECT count(*) > 0 FROM pg_locks
        WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    """)
    return connection.scalar(statement)


def count_rows(model, *conditions):
    return db.session.scalar(select(func.count()).select_from(model).where(*conditions))


# The listener is permanent: adding or removing one fails a statement in another thread.
@event.listens_for(Engine, "before_cursor_execute", named=True)
def record_statement(statement, **_arguments):
    for statements in statement_lists.get():
        statements.append(statement)


@contextmanager
def record_queries():
    """Yield a list that receives the SQL of each statement that this thread runs in the block."""
    statements = []
    token = statement_lists.set((*statement_lists.get(), statements))
    try:
        yield statements
    finally:
        statement_lists.reset(token)


@contextmanager
def isolate_session():
    """Run the block in its own session, as in production.

    The test's session commits first, and its instances reload afterwards. Primary keys stay
    loaded, so that a test can still read the id of a deleted row.
    """
    db.session.commit()
    with current_app.app_context():
        yield
    for instance in db.session:
        mapper = inspect(instance).mapper
        key_names = {column.name for column in mapper.primary_key}
        if attribute_names := set(mapper.attrs.keys()) - key_names:
            db.session.expire(instance, attribute_names)


def run_job(job):
    with isolate_session():
        jobs.run_job(current_app, job)
