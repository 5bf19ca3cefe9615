from flask import Blueprint

from crewfox.activity import service
from crewfox.activity.schemas import ActivityEntryList, ActivityQuery
from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.projects.permissions import ProjectResource, load_readable_project
from crewfox.tasks.models import Task

blueprint = Blueprint("activity", __name__)


@blueprint.get("/activity")
@operation()
def list_activity(query: ActivityQuery) -> ActivityEntryList:
    """List a task's activity, newest first."""
    load_readable_project(get_current_user_id(), ProjectResource(Task, query.task_id))
    return service.list_activity(query.task_id, query.cursor)
