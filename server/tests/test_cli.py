import click
import pytest

from crewfox.cli import create_configured_app, finish_restore
from tests.support.database import isolate_session


def test_missing_variable_is_named(monkeypatch):
    monkeypatch.delenv("PUBLIC_URL", raising=False)

    with pytest.raises(click.ClickException, match="PUBLIC_URL: Field required"):
        create_configured_app()


def test_finish_restore_regenerates_sync_epoch(app, workspace):
    previous_epoch = workspace.sync_epoch

    with isolate_session():
        app.test_cli_runner().invoke(finish_restore, catch_exceptions=False)

    assert workspace.sync_epoch != previous_epoch
