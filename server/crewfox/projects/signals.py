"""Each sender is a locked `Project`, and each comment gives a receiver's keyword parameters."""

from blinker import Signal

# No parameters. The project and its creator's membership are flushed.
project_created = Signal()

# (user_id: UUID), after the user's `ProjectMember` row is deleted.
project_member_removed = Signal()

# (user_ids: Set[UUID]), after these users lost read access.
project_access_revoked = Signal()

# (status: Status, target_status: Status), before `status` is deleted.
status_deleting = Signal()

# No parameters. A status was moved or deleted, so `completed_status` may hold different tasks.
statuses_reordered = Signal()
