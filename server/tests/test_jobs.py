from datetime import UTC, datetime, timedelta
from threading import Event

import pytest

from crewfox import jobs
from tests.support.live_server import TIMEOUT_SECONDS


@pytest.fixture(autouse=True)
def clear_registered_jobs(monkeypatch):
    monkeypatch.setattr(jobs, "_job_intervals", {})


def register_hourly_job(has_run):
    @jobs.register_job(interval=timedelta(hours=1))
    def set_event():
        has_run.set()


def test_job_runs_at_start_up_and_then_on_the_hour(app, time_machine):
    time_machine.move_to(datetime(2027, 3, 12, 9, 20, tzinfo=UTC))
    has_run = Event()
    register_hourly_job(has_run)

    scheduler = jobs.start_scheduler(app)
    try:
        assert has_run.wait(TIMEOUT_SECONDS)
        next_run_times = [job.next_run_time for job in scheduler.get_jobs()]
    finally:
        scheduler.shutdown()

    assert next_run_times == [datetime(2027, 3, 12, 10, 0, tzinfo=UTC)]


def test_shutdown_during_start_up_raises_no_exception(app, monkeypatch):
    thread_exceptions = []
    monkeypatch.setattr("threading.excepthook", thread_exceptions.append)
    # With this many, the scheduler is still submitting jobs when the first one has run.
    has_run = Event()
    for _ in range(200):
        register_hourly_job(has_run)

    scheduler = jobs.start_scheduler(app)
    assert has_run.wait(TIMEOUT_SECONDS)
    scheduler.shutdown()

    assert thread_exceptions == []
