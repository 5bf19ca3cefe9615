"""The sample workspace. Each feature's module fills in its part through the public API."""

from flask import Flask
from sqlalchemy import select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox_dev.seed.automations import seed_automations
from crewfox_dev.seed.conversations import seed_conversations
from crewfox_dev.seed.docs import seed_docs
from crewfox_dev.seed.members import seed_guests
from crewfox_dev.seed.projects import seed_projects
from crewfox_dev.seed.tasks import seed_tasks
from crewfox_dev.seed.workspace import seed_workspace

# A step may use what the steps before it have created.
SEED_STEPS = (
    seed_projects,
    seed_guests,
    seed_tasks,
    seed_docs,
    seed_conversations,
    seed_automations,
)


def seed_empty_database(app: Flask) -> None:
    """Do nothing when the database has a user."""
    with app.app_context():
        if db.session.scalar(select(User.id).limit(1)):
            return
    context = seed_workspace(app)
    for seed_step in SEED_STEPS:
        seed_step(context)
