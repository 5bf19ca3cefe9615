"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Any, cast

from flask import current_app
from pydantic import HttpUrl, NonNegativeInt, PositiveFloat, PositiveInt
from pydantic_core import from_json
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

MEBIBYTE = 1024 * 1024
MAX_UPLOAD_BYTES = 100 * MEBIBYTE
MAX_MULTIPART_ENVELOPE_BYTES = 64 * 1024
MAX_JSON_BODY_BYTES = 2 * MEBIBYTE
MAX_SOCKET_FRAME_BYTES = 64 * 1024
# libpq parameters, in seconds. Only TCP keepalives detect that an idle connection's server is gone.
DATABASE_KEEPALIVE_PARAMETERS: dict[str, Any] = {
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
}


class Settings(BaseSettings):
    # The input holds passwords, which a validation error must not print.
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    public_url: HttpUrl
    upload_directory: Path
    app_download_url: HttpUrl | None = None
    trusted_proxy_count: NonNegativeInt = 0
    # A half-open socket is closed after two intervals.
    socket_ping_interval_seconds: PositiveFloat = 25
    mail_server: str
    mail_port: PositiveInt = 25
    mail_use_tls: bool = False
    mail_use_ssl: bool = False
    mail_username: str | None = None
    mail_password: str | None = None
    mail_default_sender: str


def build_flask_config(settings: Settings) -> dict[str, object]:
    return {
        **{name.upper(): value for name, value in settings},
        "SETTINGS": settings,
        "MAX_CONTENT_LENGTH": MAX_UPLOAD_BYTES + MAX_MULTIPART_ENVELOPE_BYTES,
        "SOCK_SERVER_OPTIONS": {
            "max_message_size": MAX_SOCKET_FRAME_BYTES,
            "ping_interval": settings.socket_ping_interval_seconds,
        },
        "SQLALCHEMY_DATABASE_URI": make_url(settings.database_url).set(
            drivername="postgresql+psycopg"
        ),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": settings.database_pool_size,
            "max_overflow": 0,
            # The most recently used connection has the most prepared statements and cached plans.
            "pool_use_lifo": True,
            # Parameters hold message text and token hashes, which must stay out of logs.
            "hide_parameters": True,
            # Several times faster than the standard library for the short values of a row.
            "json_deserializer": from_json,
            "connect_args": {
                **DATABASE_KEEPALIVE_PARAMETERS,
                # JIT compilation pays off only for queries that run for seconds.
                # psycopg loads a timestamp fastest when it needs no time zone conversion.
                "options": "-c jit=off -c timezone=UTC",
            },
        },
    }


def get_settings() -> Settings:
    return cast(Settings, current_app.config["SETTINGS"])


def build_public_url(path: str) -> str:
    """Return the absolute URL of `path`, which starts with a slash."""
    return str(get_settings().public_url).rstrip("/") + path
