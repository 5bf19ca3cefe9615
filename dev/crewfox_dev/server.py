"""The server's development entry point. It adds what only a browser needs."""

from collections.abc import Iterable
from urllib.parse import parse_qs
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from flask import Flask, Response, request

from crewfox.app import create_app

PREFLIGHT_MAX_AGE_SECONDS = 3600


def create_dev_app() -> Flask:
    app = create_app()
    app.after_request(add_cors_headers)
    app.wsgi_app = adapt_browser_handshake(app.wsgi_app)  # type: ignore[method-assign, assignment]
    return app


def add_cors_headers(response: Response) -> Response:
    """Allow every origin. Requests carry a Bearer token, which a browser never adds by itself."""
    response.access_control_allow_origin = "*"
    response.access_control_max_age = PREFLIGHT_MAX_AGE_SECONDS
    response.headers["Access-Control-Allow-Methods"] = "*"
    # The wildcard would not cover Authorization.
    requested_headers = request.headers.get("Access-Control-Request-Headers", "")
    response.headers["Access-Control-Allow-Headers"] = requested_headers
    return response


def adapt_browser_handshake(wsgi_app: WSGIApplication) -> WSGIApplication:
    """Give a browser's socket handshake the headers that a device sends.

    A browser cannot set Authorization, so the preview sends the query parameter `token`.
    """

    def handle_request(environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        tokens = parse_qs(environ["QUERY_STRING"]).get("token")
        if environ["PATH_INFO"] == "/socket" and tokens:
            environ["HTTP_AUTHORIZATION"] = f"Bearer {tokens[0]}"
            environ.pop("HTTP_ORIGIN", None)
        return wsgi_app(environ, start_response)

    return handle_request
