"""The Alembic environment. Flask-Migrate runs it inside an app context."""

from alembic import context

from crewfox.extensions import db
from crewfox.models import Base

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
