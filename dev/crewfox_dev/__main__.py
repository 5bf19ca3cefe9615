"""Prepares or drops the database that DATABASE_URL names. Usage: python -m crewfox_dev --help"""

import os

import click
import flask_migrate

from crewfox.app import create_app
from crewfox_dev.database import create_database, drop_database
from crewfox_dev.seed import seed_empty_database

commands = click.Group()


@commands.command("prepare-database")
@click.option("--seed", "should_seed", is_flag=True, help="Add the sample workspace when empty.")
def run_prepare_command(should_seed: bool) -> None:
    """Create the database unless it exists, and apply the migrations."""
    create_database(os.environ["DATABASE_URL"])
    app = create_app()
    with app.app_context():
        flask_migrate.upgrade()
    if should_seed:
        seed_empty_database(app)


@commands.command("drop-database")
def run_drop_command() -> None:
    """Drop the database, closing its connections."""
    drop_database(os.environ["DATABASE_URL"])


commands()
