"""The Alembic environment. Flask-Migrate runs it inside an app context."""

from alembic import context
from sqlalchemy import func, select

from crewfox.extensions import db
from crewfox.models import Base

with db.engine.begin() as connection:
    # Machines that start at the same time migrate one after another.
    connection.execute(select(func.pg_advisory_xact_lock(func.hashtext("crewfox.migrations"))))
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()
