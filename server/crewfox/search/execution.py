"""Searches the result types concurrently, each on a connection of its own."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from contextvars import copy_context
from typing import cast

import psycopg
from sqlalchemy import Connection

from crewfox.errors import ServiceUnavailableError
from crewfox.extensions import db
from crewfox.rows import Row, fetch_rows
from crewfox.search.schemas import SearchResultType
from crewfox.search.statements import ResultStatement, SearchShape, build_statements

# For all searches of a process together, so that slow ones cannot occupy a pool of default size.
MAX_CONNECTION_COUNT = 4
TIMEOUT_SECONDS = 30

_executor = ThreadPoolExecutor(MAX_CONNECTION_COUNT)


def load_matches(
    result_types: Iterable[SearchResultType], shape: SearchShape, parameters: Mapping[str, object]
) -> dict[SearchResultType, list[Row]]:
    # Requests that kept their connections while waiting for more could exhaust the pool.
    db.session.close()
    futures = {
        result_type: _executor.submit(
            copy_context().run, _load_page, build_statements(result_type, shape), parameters
        )
        for result_type in result_types
    }
    if unfinished_futures := wait(futures.values(), TIMEOUT_SECONDS).not_done:
        for future in unfinished_futures:
            future.cancel()
        raise ServiceUnavailableError(f"The search did not finish in {TIMEOUT_SECONDS} s.")
    return {result_type: future.result() for result_type, future in futures.items()}


def _load_page(
    statements: Sequence[ResultStatement], parameters: Mapping[str, object]
) -> list[Row]:
    """Return the rows of the first of `statements` that reaches its limit, or of the last."""
    with _connect_without_preparing() as connection:
        for statement in statements:
            rows = fetch_rows(connection.execute(statement, parameters))
            if len(rows) == parameters["limit"]:
                break
    return rows


@contextmanager
def _connect_without_preparing() -> Iterator[Connection]:
    """A prepared statement's generic plan would ignore the selectivity of the terms."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
        prepare_threshold = driver_connection.prepare_threshold
        driver_connection.prepare_threshold = None
        try:
            yield connection
        finally:
            driver_connection.prepare_threshold = prepare_threshold
