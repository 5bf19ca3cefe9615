"""Index the order of channel members, and store the searched columns of a page in its row."""

from alembic import op

revision = "0004"
down_revision = "0003"

MEMBER_INDEX_NAME = "ix_channel_members_conversation_id_added_at_user_id"


def upgrade() -> None:
    op.create_index(
        MEMBER_INDEX_NAME, "channel_members", ["conversation_id", "added_at", "user_id"]
    )
    _set_page_column_storage("MAIN")
    # A storage mode applies only to rows that are written afterwards. This rewrites all of them.
    op.execute("CLUSTER doc_pages USING ix_doc_pages_space_id_revision")


def downgrade() -> None:
    _set_page_column_storage("EXTENDED")
    op.drop_index(MEMBER_INDEX_NAME)


def _set_page_column_storage(mode: str) -> None:
    for column_name in ("title", "search_title", "search_text"):
        op.execute(f"ALTER TABLE doc_pages ALTER {column_name} SET STORAGE {mode}")
