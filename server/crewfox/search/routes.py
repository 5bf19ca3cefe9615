from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.search import service
from crewfox.search.schemas import SearchQuery, SearchResultList
from crewfox.workspaces.permissions import load_membership

blueprint = Blueprint("search", __name__)


@blueprint.get("/search")
@operation()
def search_workspace(query: SearchQuery) -> SearchResultList:
    """Find the projects, tasks, messages, pages, files and members that the caller may read."""
    viewer = load_membership(get_current_user_id(), query.workspace_id)
    return service.search_workspace(viewer, query)
