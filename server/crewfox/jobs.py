"""Periodic jobs. Every server process runs all of them."""

from collections.abc import Callable
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from crewfox.clock import get_current_time
from crewfox.extensions import db

Job = Callable[[], None]

UNIX_EPOCH = datetime.fromtimestamp(0, UTC)

_job_intervals: dict[Job, timedelta] = {}


def register_job(*, interval: timedelta) -> Callable[[Job], Job]:
    """Run the decorated function at start-up, then at each multiple of `interval` in UTC.

    Processes run a job concurrently, so it must be idempotent or claim its rows with
    `FOR UPDATE SKIP LOCKED`.
    """

    def decorate(job: Job) -> Job:
        _job_intervals[job] = interval
        return job

    return decorate


def run_job(app: Flask, job: Job) -> None:
    with app.app_context():
        job()
        db.session.commit()


def start_scheduler(app: Flask) -> BackgroundScheduler:
    # The default grace time of one second would skip a run when the process is busy.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    now = get_current_time()
    for job, interval in _job_intervals.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=(app, job),
            name=job.__name__,
            seconds=interval.total_seconds(),
            # The latest multiple of `interval`. It is overdue, so the job also runs at start-up.
            next_run_time=now - (now - UNIX_EPOCH) % interval,
        )
    scheduler.start()
    return scheduler
