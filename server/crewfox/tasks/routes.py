from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from crewfox.api import operation
from crewfox.caller import get_current_user_id
from crewfox.projects.permissions import (
    ProjectResource,
    load_editable_project,
    load_readable_project,
)
from crewfox.projects.schemas import ProjectQuery
from crewfox.schemas import MutationResult
from crewfox.tasks import queries, service
from crewfox.tasks.models import Task
from crewfox.tasks.schemas import (
    DeletedTaskList,
    TaskChangeSet,
    TaskChangeSetQuery,
    TaskCreate,
    TaskList,
    TaskPatch,
)
from crewfox.workspaces.permissions import load_membership
from crewfox.workspaces.schemas import WorkspaceQuery

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/tasks")
@operation()
def list_tasks(query: TaskChangeSetQuery) -> TaskChangeSet:
    """Return a project's task changes after `sinceRevision`, with its statuses and fields."""
    project = load_readable_project(get_current_user_id(), query.project_id)
    return queries.load_change_set(project, query.since_revision)


@blueprint.get("/tasks/mine")
@operation()
def list_my_tasks(query: WorkspaceQuery) -> TaskList:
    """List the open tasks that are assigned to the caller."""
    membership = load_membership(get_current_user_id(), query.workspace_id)
    return queries.list_assigned_tasks(membership.user_id, membership.workspace_id)


@blueprint.get("/tasks/deleted")
@operation()
def list_deleted_tasks(query: ProjectQuery) -> DeletedTaskList:
    """List a project's restorable tasks, the most recently deleted first."""
    project = load_readable_project(get_current_user_id(), query.project_id)
    return queries.list_deleted_tasks(project)


@blueprint.post("/tasks")
@operation(status=HTTPStatus.CREATED)
def create_task(json: TaskCreate) -> MutationResult:
    """Create a task, by default at the end of the first status."""
    user_id = get_current_user_id()
    project = load_editable_project(user_id, json.project_id)
    service.create_task(project, json, user_id)
    return MutationResult(revision=project.revision)


@blueprint.patch("/tasks/<uuid:task_id>")
@operation()
def update_task(task_id: UUID, json: TaskPatch) -> MutationResult:
    """Change or move a task. A status change without a position puts it last."""
    user_id = get_current_user_id()
    project = load_editable_project(user_id, ProjectResource(Task, task_id))
    service.update_task(project, task_id, json, user_id)
    return MutationResult(revision=project.revision)


@blueprint.delete("/tasks/<uuid:task_id>")
@operation()
def delete_task(task_id: UUID) -> MutationResult:
    """Delete a task. It can be restored for 30 days."""
    user_id = get_current_user_id()
    project = load_editable_project(user_id, ProjectResource(Task, task_id))
    service.delete_task(project, task_id, user_id)
    return MutationResult(revision=project.revision)


@blueprint.post("/tasks/<uuid:task_id>/restore")
@operation()
def restore_task(task_id: UUID) -> MutationResult:
    """Restore a deleted task to its earlier position."""
    user_id = get_current_user_id()
    project = load_editable_project(user_id, ProjectResource(Task, task_id))
    service.restore_task(project, task_id, user_id)
    return MutationResult(revision=project.revision)
