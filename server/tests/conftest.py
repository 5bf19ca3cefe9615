from contextlib import closing

import flask_migrate
import pytest
from flask import request_finished

from crewfox.app import create_app
from crewfox.clock import get_current_time
from crewfox.config import Settings
from crewfox.mail.delivery import send_queued_mail
from crewfox.workspaces.models import Role
from tests.support.api_client import ApiClient
from tests.support.database import create_temporary_database, delete_all_rows, run_job
from tests.support.factories import create_member, create_token, create_user, create_workspace
from tests.support.live_server import run_live_server
from tests.support.smtp_server import run_smtp_server
from tests.support.sockets import SynchronousListener


@pytest.fixture(scope="session")
def settings(tmp_path_factory, smtp_server):
    with create_temporary_database() as database_url:
        yield Settings(
            database_url=database_url,
            database_pool_size=4,
            public_url="https://crewfox.example.com",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            mail_server=smtp_server.hostname,
            mail_port=smtp_server.port,
            mail_default_sender="Crewfox <crewfox@example.com>",
        )


@pytest.fixture(scope="session")
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    """Give each test an empty database and a session of its own."""
    with app.app_context():
        delete_all_rows()
        yield


@pytest.fixture
def create_client(app):
    """Return a function that creates an API client for a user, or an anonymous one."""
    return lambda user=None: ApiClient(app, create_token(user) if user else None)


@pytest.fixture
def connect_socket(app):
    """Return a function that connects an in-process socket for a user."""
    with (
        closing(SynchronousListener(app)) as listener,
        request_finished.connected_to(lambda *_args, **_kwargs: listener.deliver_pending()),
    ):
        yield listener.connect_socket


@pytest.fixture
def receive_mail(smtp_server):
    """Return a function that sends the queued mail and returns all that SMTP has accepted."""
    smtp_server.handler.reset()

    def receive():
        run_job(send_queued_mail)
        return smtp_server.handler.messages

    return receive


@pytest.fixture
def advance_time(time_machine):
    """Return a function that moves this process's clock forward by a timedelta."""
    return lambda duration: time_machine.move_to(get_current_time() + duration)


@pytest.fixture(scope="module")
def live_server(app, settings):
    """Two gunicorn workers on the test database. Their jobs run until the module ends."""
    with run_live_server(settings) as server:
        yield server


@pytest.fixture
def owner():
    return create_user(display_name="Olivia Owner")


@pytest.fixture
def owner_client(create_client, owner):
    return create_client(owner)


@pytest.fixture
def workspace(owner):
    return create_workspace(owner)


@pytest.fixture
def admin(workspace):
    return create_member(workspace, Role.ADMIN, display_name="Adam Admin")


@pytest.fixture
def member(workspace):
    return create_member(workspace, Role.MEMBER, display_name="Mia Member")


@pytest.fixture
def guest(workspace):
    return create_member(workspace, Role.GUEST, display_name="Gus Guest")
