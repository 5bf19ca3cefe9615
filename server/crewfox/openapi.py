"""Exports the HTTP operations and the socket events as one OpenAPI document."""

import json
from copy import deepcopy
from typing import Any, TextIO

import click
from flask.cli import with_appcontext
from pydantic.json_schema import GenerateJsonSchema, JsonSchemaMode, models_json_schema

from crewfox.api import api
from crewfox.realtime.registry import client_event_handlers, server_event_schemas
from crewfox.realtime.schemas import PingEvent
from crewfox.schemas import Schema

REF_TEMPLATE = "#/components/schemas/{model}"


class ComponentSchemaGenerator(GenerateJsonSchema):
    def normalize_name(self, name: str) -> str:
        return super().normalize_name(name).removesuffix("Schema")


def build_openapi_document() -> dict[str, Any]:
    document: dict[str, Any] = deepcopy(api.spec)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            # Every error status has the body that spectree documents for 422.
            responses = operation["responses"]
            responses["default"] = {**responses.pop("422"), "description": "Error"}

    client_event_schemas: list[type[Schema]] = [
        PingEvent,
        *(handler.schema for handler in client_event_handlers.values()),
    ]
    schemas = {
        **_build_union_components("ServerEvent", server_event_schemas, "serialization"),
        **_build_union_components("ClientEvent", client_event_schemas, "validation"),
        **document["components"]["schemas"],
    }
    document["components"] = {
        "schemas": dict(sorted(schemas.items())),
        "securitySchemes": {"bearerToken": {"type": "http", "scheme": "bearer"}},
    }
    document["security"] = [{"bearerToken": []}]
    return document


def _build_union_components(
    name: str, members: list[type[Schema]], mode: JsonSchemaMode
) -> dict[str, Any]:
    """Return the component `name`, a union of `members`, with every component it references."""
    references, definitions = models_json_schema(
        [(member, mode) for member in sorted(members, key=lambda member: member.__name__)],
        ref_template=REF_TEMPLATE,
        schema_generator=ComponentSchemaGenerator,
    )
    return {**definitions["$defs"], name: {"oneOf": list(references.values())}}


@click.command("export-openapi")
@click.argument("output_file", type=click.File("w", encoding="utf-8"), default="openapi.json")
@with_appcontext
def export_openapi(output_file: TextIO) -> None:
    """Write the OpenAPI document to OUTPUT_FILE."""
    click.echo(json.dumps(build_openapi_document(), indent=2), output_file)
