import json
from collections import Counter
from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from crewfox.extensions import db
from crewfox.models import Base
from crewfox.openapi import build_openapi_document
from crewfox.schemas import Schema

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def find_subclasses(base):
    return {found for child in base.__subclasses__() for found in (child, *find_subclasses(child))}


def test_migrations_match_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == build_openapi_document()


def test_schemas_have_unique_openapi_names():
    counts = Counter(schema.__name__.removesuffix("Schema") for schema in find_subclasses(Schema))

    assert [name for name, count in counts.items() if count > 1] == []
