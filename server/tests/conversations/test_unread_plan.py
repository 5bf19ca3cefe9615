"""An unread count reads a bounded number of messages, whichever plan PostgreSQL has cached."""

import pytest
from sqlalchemy import insert, text

from crewfox.conversations.queries import get_conversation
from crewfox.conversations.unread import MAX_UNREAD_COUNT, load_unread_deliveries
from crewfox.extensions import db
from crewfox.messages.models import Message
from tests.conversations.factories import create_channel

SELECT_READ_ROW_COUNT = text("""
    SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'messages'
""")

QUERIES = {
    "conversation": lambda channel, user: get_conversation(user.id, channel.id),
    "unread_event": lambda channel, user: list(load_unread_deliveries([channel.id], [user.id])),
}


def insert_messages(conversation, count):
    values = {"conversation_id": conversation.id, "revision": 1}
    db.session.execute(
        insert(Message), [values | {"sequence": index + 1} for index in range(count)]
    )


@pytest.fixture
def long_channel(workspace, channel):
    """A channel far longer than the average one, from which the planner takes its estimate."""
    short_channels = [create_channel(workspace, name=f"short-{index}") for index in range(10)]
    for short_channel in short_channels:
        insert_messages(short_channel, 10)
    insert_messages(channel, 5 * MAX_UNREAD_COUNT)
    db.session.execute(text("ANALYZE messages, conversations, memberships, thread_read_markers"))
    return channel


@pytest.mark.parametrize("plan_cache_mode", ["force_custom_plan", "force_generic_plan"])
@pytest.mark.parametrize("query_name", QUERIES)
def test_scan_stops_at_max_unread_count(long_channel, member, query_name, plan_cache_mode):
    db.session.execute(text(f"SET LOCAL plan_cache_mode = {plan_cache_mode}"))
    initial_row_count = db.session.scalar(SELECT_READ_ROW_COUNT)

    QUERIES[query_name](long_channel, member)

    row_count = db.session.scalar(SELECT_READ_ROW_COUNT) - initial_row_count
    assert MAX_UNREAD_COUNT <= row_count < 2 * MAX_UNREAD_COUNT
