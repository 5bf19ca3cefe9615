from flask import Blueprint
from sqlalchemy import select

from crewfox.api import operation
from crewfox.extensions import db

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@operation(is_public=True)
def check_health() -> None:
    """Respond with 204 when this process can query the database."""
    db.session.execute(select(1))
