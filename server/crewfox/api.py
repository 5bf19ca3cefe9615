"""The `operation` decorator: validation, idempotency, the commit and the OpenAPI entry."""

import re
from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from importlib.metadata import version
from types import NoneType
from typing import Any, get_type_hints

import spectree
from flask import Response, request
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from spectree.plugins.flask_plugin import FlaskPlugin
from werkzeug.exceptions import RequestEntityTooLarge

from crewfox.caller import allow_anonymous
from crewfox.config import MAX_JSON_BODY_BYTES, MEBIBYTE
from crewfox.errors import (
    ErrorResponse,
    PayloadTooLargeError,
    convert_exception,
    convert_validation_error,
    parse_json,
)
from crewfox.extensions import db
from crewfox.idempotency import IDEMPOTENCY_HEADER, run_idempotently
from crewfox.schemas import Schema

View = Callable[..., Response]
Handler = Callable[..., Schema | Response | None]


class StrictFlaskPlugin(FlaskPlugin):
    def request_validation(
        self, request: Any, query: Any, json: Any, form: Any, headers: Any, cookies: Any
    ) -> None:
        """Raise an `ApiError` for invalid input. The base class reads malformed JSON as `{}`."""
        try:
            FlaskPlugin.request_validation(self, request, query, None, form, headers, cookies)
            if json:
                request.context = request.context._replace(json=parse_json(json, _read_json_body()))
        except ValidationError as error:
            raise convert_validation_error(error) from error
        except RequestEntityTooLarge as error:
            raise PayloadTooLargeError(
                f"The request body exceeds {request.max_content_length // MEBIBYTE} MB."
            ) from error

    def validate_response(
        self, resp: Response, *_args: Any, **_kwargs: Any
    ) -> tuple[Response, None]:
        """Pass `resp` through: `operation` has serialized it, and a file must not be buffered."""
        return resp, None

    def get_func_operation_id(self, func: View, path: str, method: str) -> str:
        return to_camel(func.__name__)

    def parse_path(self, route: Any, path_parameter_descriptions: Any) -> tuple[str, list[Any]]:
        path, parameters = super().parse_path(route, path_parameter_descriptions)
        return (
            re.sub(r"(?<={)\w+", lambda match: to_camel(match[0]), path),
            [{**parameter, "name": to_camel(parameter["name"])} for parameter in parameters],
        )


api = spectree.SpecTree(
    backend=StrictFlaskPlugin,
    title="Crewfox API",
    version=version("crewfox"),
    mode="strict",
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__.removesuffix("Schema"),
    nested_naming_strategy=lambda _parent, name: name.removesuffix("Schema"),
)


def operation(*, status: int = HTTPStatus.OK, is_public: bool = False) -> Callable[[Handler], View]:
    """Turn a handler into an API operation. A write runs in one transaction; a GET must not write.

    The handler's `query`, `json` and `form` parameters are validated against their annotations.
    Its return annotation is a schema, `None` (status 204) or `Response` (a file).
    """

    def decorate(handler: Handler) -> View:
        @wraps(handler)
        def run_operation(**arguments: object) -> Response:
            def create_response() -> Response:
                return _build_response(handler(**arguments), status)

            if request.method in ("GET", "HEAD"):
                # Each statement has its own snapshot in a transaction too, so BEGIN and COMMIT
                # would only add two round trips.
                db.session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
                return create_response()

            key = request.headers.get(IDEMPOTENCY_HEADER)
            if key and not is_public:
                response = run_idempotently(key, create_response)
            else:
                response = create_response()
            db.session.commit()
            return response

        view: View = api.validate(
            resp=_describe_response(get_type_hints(handler)["return"], status),
            security={} if is_public else None,
        )(run_operation)
        return allow_anonymous(view) if is_public else view

    return decorate


def build_error_response(error: Exception) -> Response:
    api_error = convert_exception(error)
    response = _build_response(api_error.to_schema(), api_error.status)
    response.headers.update(api_error.headers)
    return response


def disable_caching(response: Response) -> Response:
    """A device's HTTP cache would keep a team's data on disk after sign-out."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def _read_json_body() -> bytes:
    # Werkzeug truncates a chunked body at this length without an error. One more byte reveals it.
    request.max_content_length = MAX_JSON_BODY_BYTES + 1
    body = request.get_data()
    if len(body) > MAX_JSON_BODY_BYTES:
        raise RequestEntityTooLarge
    return body


def _build_response(result: Schema | Response | None, status: int) -> Response:
    if result is None:
        return Response(status=HTTPStatus.NO_CONTENT)
    if isinstance(result, Schema):
        # `model_dump_json` would decode these bytes, and `Response` would encode them again.
        return Response(to_json(result), status, mimetype="application/json")
    return result


def _describe_response(return_type: type, status: int) -> spectree.Response:
    if issubclass(return_type, Schema):
        return spectree.Response(**{f"HTTP_{status}": return_type})
    return spectree.Response("HTTP_204" if return_type is NoneType else f"HTTP_{status}")
