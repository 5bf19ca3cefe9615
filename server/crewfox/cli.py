"""The `crewfox` command: Flask's command line, bound to this application."""

import os
import sys

import click
import flask_migrate
from flask import Flask
from flask.cli import FlaskGroup
from pydantic import ValidationError
from sqlalchemy import delete, func, update

from crewfox.app import create_app
from crewfox.config import Settings
from crewfox.extensions import db
from crewfox.mail.models import QueuedMail
from crewfox.workspaces.models import Workspace


def create_configured_app() -> Flask:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = (
            f"{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        )
        raise click.ClickException(
            "\n  ".join(["Invalid environment variables.", *problems])
        ) from error
    return create_app(settings)


cli = FlaskGroup(
    create_app=create_configured_app,
    add_default_commands=False,
    add_version_option=False,
    help="Run and maintain a Crewfox server.",
)


@cli.command("serve", context_settings={"ignore_unknown_options": True})
@click.argument("gunicorn_arguments", nargs=-1, type=click.UNPROCESSED)
def run_server(gunicorn_arguments: tuple[str, ...]) -> None:
    """Migrate the database, then run gunicorn with GUNICORN_ARGUMENTS."""
    flask_migrate.upgrade()
    # A new interpreter, because gunicorn's master process must not have imported the application.
    command = [sys.executable, "-m", "gunicorn", "--config=python:crewfox.gunicorn_config"]
    os.execv(sys.executable, [*command, *gunicorn_arguments])


@cli.command("finish-restore")
def finish_restore() -> None:
    """Prepare a restored database. Run it before the server starts."""
    # Devices hold revisions that the restored database will issue again for other changes.
    db.session.execute(update(Workspace).values(sync_epoch=func.gen_random_uuid()))
    # The mail that was queued at the time of the backup has since been sent.
    db.session.execute(delete(QueuedMail))
    db.session.commit()
    click.echo("Regenerated every workspace's syncEpoch.")
