import os
import subprocess
import sys
import time
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import text

from crewfox.automations.jobs import run_due_date_automations
from crewfox.clock import get_current_time
from crewfox.extensions import db
from crewfox.revisions import lock_scope
from tests.projects.factories import create_automation, create_task
from tests.support.database import run_job
from tests.support.live_server import TIMEOUT_SECONDS

DUE_DATE = "2027-03-12"
JOB_SCRIPT = """
from crewfox.app import create_app
from crewfox.automations.jobs import run_due_date_automations
from crewfox.jobs import run_job

run_job(create_app(), run_due_date_automations)
"""


@pytest.fixture
def automation(project):
    automation = create_automation(project, trigger={"type": "due_date_passed"})
    automation.enabled_at = datetime(2020, 1, 1, tzinfo=UTC)
    return automation


@pytest.fixture
def run_job_at(time_machine):
    def run_at(timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp))
        run_job(run_due_date_automations)

    return run_at


def wait_for_blocked_connections(expected_count):
    statement = text(
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    deadline = time.monotonic() + TIMEOUT_SECONDS
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        while connection.scalar(statement) < expected_count:
            assert time.monotonic() < deadline
            time.sleep(0.05)


@pytest.mark.parametrize(
    ("timestamp", "expected_run_count"), [("2027-03-13T07:59Z", 0), ("2027-03-13T08:00Z", 1)]
)
def test_due_date_passes_at_midnight_of_workspace(
    workspace, project, automation, run_job_at, timestamp, expected_run_count
):
    workspace.time_zone = "America/Los_Angeles"
    create_task(project, due_date=DUE_DATE)

    run_job_at(timestamp)

    assert automation.run_count == expected_run_count


def test_trigger_fires_once_per_due_date(project, automation, run_job_at):
    create_task(project, due_date=DUE_DATE)

    run_job_at("2027-03-13T00:00Z")
    run_job_at("2027-03-13T01:00Z")

    assert automation.run_count == 1


def test_trigger_fires_again_for_new_due_date(project, automation, run_job_at):
    task = create_task(project, due_date=DUE_DATE)
    run_job_at("2027-03-13T00:00Z")
    task.due_date += timedelta(days=1)

    run_job_at("2027-03-14T00:00Z")

    assert automation.run_count == 2


def test_trigger_fires_after_downtime(project, automation, run_job_at):
    create_task(project, due_date=DUE_DATE)

    run_job_at("2027-03-20T15:00Z")

    assert automation.run_count == 1


def test_date_that_passed_before_enabling_is_ignored(client, project, automation):
    create_task(project, due_date=get_current_time().date() - timedelta(days=1))
    client.patch(f"/automations/{automation.id}", {"enabled": False})
    client.patch(f"/automations/{automation.id}", {"enabled": True})

    run_job(run_due_date_automations)

    assert automation.run_count == 0


def test_completed_task_is_ignored(project, automation, run_job_at):
    create_task(project, due_date=DUE_DATE, status_id=project.completed_status.id)

    run_job_at("2027-03-13T00:00Z")

    assert automation.run_count == 0


def test_archived_project_is_ignored(project, automation, run_job_at):
    create_task(project, due_date=DUE_DATE)
    project.archived = True

    run_job_at("2027-03-13T00:00Z")

    assert automation.run_count == 0


def test_automation_stops_after_third_failure_in_one_job(project, automation, run_job_at):
    for _ in range(5):
        create_task(project, due_date=DUE_DATE)
    automation.deleted_names = {"status-id": "Review"}

    run_job_at("2027-03-13T00:00Z")

    assert automation.run_count == 3


def test_two_server_processes_fire_trigger_once(settings, project, automation):
    create_task(project, due_date=get_current_time().date() - timedelta(days=1))
    variables = {name.upper(): str(value) for name, value in settings if value is not None}
    # Holding the project's lock until both processes wait for it makes their runs overlap.
    lock_scope(project)
    processes = [
        subprocess.Popen([sys.executable, "-c", JOB_SCRIPT], env=os.environ | variables)
        for _ in range(2)
    ]
    wait_for_blocked_connections(len(processes))

    db.session.commit()

    assert [process.wait(TIMEOUT_SECONDS) for process in processes] == [0, 0]
    db.session.refresh(automation)
    assert automation.run_count == 1
