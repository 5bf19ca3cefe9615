from sqlalchemy import func, select

from crewfox.extensions import db

TERMINATION_TIMEOUT_MILLISECONDS = 60_000


def get_pooled_backend_pid():
    with db.engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def test_open_connection_is_reused():
    assert get_pooled_backend_pid() == get_pooled_backend_pid()


def test_terminated_connection_is_replaced_without_error():
    with db.engine.connect() as connection:
        terminated_pid = get_pooled_backend_pid()
        connection.execute(
            select(func.pg_terminate_backend(terminated_pid, TERMINATION_TIMEOUT_MILLISECONDS))
        )

        assert get_pooled_backend_pid() != terminated_pid
