"""Signals through which lower packages reach higher ones.

Receivers run synchronously in the sender's transaction. Their order is undefined, so all receivers
of one signal may lock only one kind of scope. Each comment gives a receiver's signature.
"""

from blinker import Signal

# (workspace_id: UUID, *, owner_id: UUID), after the owner's membership is flushed.
workspace_created = Signal()

# (workspace_id: UUID), before the row is deleted and its foreign keys cascade.
workspace_deleted = Signal()

# (workspace_id: UUID, *, user_id: UUID, role: Role, project_ids: Sequence[UUID]), after the
# membership is flushed. `project_ids` are those of the accepted invite.
member_joined = Signal()

# (workspace_id: UUID, *, user_id: UUID, role: Role | None), after the change is flushed.
# `role` is None when the user left or was removed.
member_access_changed = Signal()

# (user_id: UUID), after the user left every workspace and before the row is deleted.
user_deleted = Signal()
