from crewfox.projects.models import Project
from crewfox.revisions import increment_revision

TASK_UPDATED_EVENT_TYPE = "task.updated"


def increment_project_revision(project: Project) -> int:
    """Lock `project` for a write to its tasks, statuses or fields, and return the new revision."""
    return increment_revision(project, TASK_UPDATED_EVENT_TYPE)
