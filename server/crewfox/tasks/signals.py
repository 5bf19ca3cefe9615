"""Each sender is a `Task` of a locked project. Comments give a receiver's keyword parameters."""

from blinker import Signal

# (message_id: UUID, user_id: UUID), after the task is flushed and before `task_created`. The
# receiver authorizes the message, sets the task's source columns and copies the attachments.
task_created_from_message = Signal()

# (project: Project), after a user created the task.
task_created = Signal()

# (project: Project, changes: Sequence[PropertyChange]), after a user changed the task. An
# automation's change does not send it, so automations cannot trigger each other.
task_changed = Signal()

# (project: Project, user_ids: Sequence[UUID], actor_id: UUID | None). `actor_id` is None for an
# automation.
task_assignees_added = Signal()
