"""Usage: `gunicorn -c python:crewfox.gunicorn_config`.

The master process imports this module, so it must not import the application: psycopg blocks the
event loop unless it is first imported after gevent has patched the worker.
"""

import gc
import logging
import os
import time
from threading import Thread
from typing import Any

SHUTDOWN_POLL_INTERVAL_SECONDS = 0.2
# At the default of 700, the rows of one long list trigger dozens of collections that free nothing.
GC_ALLOCATION_THRESHOLD = 20_000

wsgi_app = "crewfox.app:create_app()"
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "3"))
# Each open socket occupies a connection, and the default of 1,000 would starve HTTP requests.
worker_connections = 10_000
# In seconds. A shutdown waits this long for an idle connection.
keepalive = 5
# Its default path is shared by all instances of one system user, and nothing here uses it.
control_socket_disable = True
accesslog = "-"
# The path without its query string, which can hold a sign-in token or search text.
access_log_format = "%(t)s %({remote_addr}e)s %(m)s %(U)s %(s)s %(B)s %(M)sms"


def post_worker_init(worker: Any) -> None:
    from crewfox.app import create_app
    from crewfox.config import Settings
    from crewfox.jobs import start_scheduler
    from crewfox.realtime.connections import connection_registry
    from crewfox.realtime.listener import start_listener

    logging.basicConfig(format="[%(asctime)s] [%(process)d] [%(levelname)s] %(name)s: %(message)s")
    # It warns each second in which the mail job is still running.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)

    # A second app has its own pool. Sharing one, events would wait behind a burst of requests, and
    # the listener's pool timeout would close every socket, which causes the next burst.
    start_listener(create_app(Settings(database_pool_size=1)))
    scheduler = start_scheduler(worker.wsgi)

    def stop_on_shutdown() -> None:
        while worker.alive:
            time.sleep(SHUTDOWN_POLL_INTERVAL_SECONDS)
        # The worker waits for running requests, and an open socket counts as one.
        connection_registry.suspend()
        scheduler.shutdown()

    Thread(target=stop_on_shutdown, daemon=True).start()
    # Start-up objects are permanent; excluding them shortens every garbage collection.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
