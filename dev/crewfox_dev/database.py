import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5


def create_database(database_url: str) -> None:
    """Do nothing when the database exists."""
    with _connect_to_server(database_url) as connection:
        name = _get_database_name(database_url)
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    with _connect_to_server(database_url) as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(_get_database_name(database_url))))


def _get_database_name(database_url: str) -> str:
    return str(conninfo_to_dict(database_url)["dbname"])


@contextmanager
def _connect_to_server(database_url: str) -> Iterator[psycopg.Connection]:
    """Connect to the server's maintenance database. An error exits with one line of advice."""
    try:
        with psycopg.connect(
            database_url,
            dbname="postgres",
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
        ) as connection:
            yield connection
    except psycopg.Error as error:
        sys.exit(
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST/crewfox"
            f" with a user who may create databases ({str(error).splitlines()[0]})."
        )
