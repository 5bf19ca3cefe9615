"""Let a deleted scope outlive its workspace, and a message keep the id of a deleted sender."""

from alembic import op

revision = "0003"
down_revision = "0002"

SCOPE_TABLE_NAMES = ("projects", "conversations", "doc_spaces")


def upgrade() -> None:
    for table_name in SCOPE_TABLE_NAMES:
        op.alter_column(table_name, "workspace_id", nullable=True)
    op.create_index("ix_conversations_workspace_id", "conversations", ["workspace_id"])
    op.create_index("ix_tasks_created_by", "tasks", ["created_by"])
    op.drop_constraint("fk_messages_sender_id", "messages", type_="foreignkey")
    op.drop_index("ix_messages_sender_id_conversation_id")


def downgrade() -> None:
    op.create_index(
        "ix_messages_sender_id_conversation_id", "messages", ["sender_id", "conversation_id"]
    )
    op.execute("UPDATE messages SET sender_id = NULL WHERE sender_id NOT IN (SELECT id FROM users)")
    op.create_foreign_key(
        "fk_messages_sender_id", "messages", "users", ["sender_id"], ["id"], ondelete="SET NULL"
    )
    op.drop_index("ix_tasks_created_by")
    op.drop_index("ix_conversations_workspace_id")
    for table_name in SCOPE_TABLE_NAMES:
        op.execute(f"DELETE FROM {table_name} WHERE workspace_id IS NULL")
        op.alter_column(table_name, "workspace_id", nullable=False)
