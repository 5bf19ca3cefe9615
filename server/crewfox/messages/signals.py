"""Each comment gives a receiver's signature."""

from blinker import Signal

# (message: NewMessage, *, access: ConversationAccess, parent: Message | None, task: Task | None),
# after a user's message is inserted. `task` is set for a reply in a task's discussion.
message_sent = Signal()

# (message: Message, *, access: ConversationAccess, previous_text: str)
message_edited = Signal()

# (message: Message, *, access: ConversationAccess)
message_deleted = Signal()

# (conversation: Conversation, *, user_id: UUID, sequence: int, parent_id: UUID | None)
messages_read = Signal()
