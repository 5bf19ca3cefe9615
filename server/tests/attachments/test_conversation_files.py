import pytest

from crewfox.attachments import queries
from tests.attachments.factories import attach_to_message, upload_file
from tests.conversations.factories import create_channel


@pytest.fixture
def send_files(client, member, private_channel):
    return lambda *names: attach_to_message(
        private_channel, member, *(upload_file(client, name) for name in names)
    )


def list_files(client, conversation, **query):
    return client.get(f"/conversations/{conversation.id}/files", query=query)


def test_pages_list_files_newest_first(client, private_channel, send_files, monkeypatch):
    monkeypatch.setattr(queries, "PAGE_SIZE", 2)
    send_files("1.pdf", "2.pdf")
    send_files("3.pdf")

    first_page = list_files(client, private_channel).json
    last_page = list_files(client, private_channel, cursor=first_page["nextCursor"]).json

    names = [file["name"] for file in first_page["items"] + last_page["items"]]
    assert (names, last_page["nextCursor"]) == (["3.pdf", "2.pdf", "1.pdf"], None)


def test_file_refers_to_its_message(client, private_channel, send_files):
    message = send_files("Plan.pdf")

    [file] = list_files(client, private_channel).json["items"]

    assert file["messageId"] == str(message.id)


def test_files_of_other_conversations_are_excluded(client, workspace, send_files):
    send_files("Plan.pdf")

    assert list_files(client, create_channel(workspace, name="other")).json["items"] == []


def test_query_count_is_constant(client, private_channel, send_files):
    send_files("1.pdf")
    expected_count = list_files(client, private_channel).query_count

    send_files("2.pdf", "3.pdf")

    assert list_files(client, private_channel).query_count == expected_count
