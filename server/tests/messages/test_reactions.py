from urllib.parse import quote

import pytest


@pytest.fixture
def add_reaction(create_client, message):
    return lambda user, emoji: create_client(user).put(
        f"/messages/{message.id}/reactions/{quote(emoji)}"
    )


def test_add_reaction_delivers_reaction_event(add_reaction, connect_socket, owner, member):
    socket = connect_socket(owner)

    add_reaction(member, "🎉")

    (event,) = socket.receive_events("reaction")
    assert event["changeSet"]["items"][0]["reactions"] == {"🎉": [str(member.id)]}


def test_variation_selector_does_not_split_reaction(
    add_reaction, fetch_message, message, owner, member
):
    add_reaction(owner, "\u2764")
    add_reaction(member, "\u2764\ufe0f")

    assert fetch_message(message)["reactions"] == {"\u2764\ufe0f": [str(owner.id), str(member.id)]}


def test_misplaced_variation_selector_is_repaired(add_reaction, fetch_message, message, owner):
    add_reaction(owner, "\u270c\ufe0f\U0001f3fd")

    assert list(fetch_message(message)["reactions"]) == ["\u270c\U0001f3fd"]


def test_reactions_keep_insertion_order(add_reaction, fetch_message, message, owner):
    emojis = ["👩‍👩‍👧‍👦", "🇧🇷", "#️⃣", "🫠"]
    for emoji in emojis:
        add_reaction(owner, emoji)

    assert list(fetch_message(message)["reactions"]) == emojis


def test_repeated_reaction_counts_once(add_reaction, fetch_message, message, owner):
    add_reaction(owner, "🎉")
    add_reaction(owner, "🎉")

    assert fetch_message(message)["reactions"] == {"🎉": [str(owner.id)]}


def test_removing_last_user_removes_emoji(
    add_reaction, owner_client, fetch_message, message, owner
):
    add_reaction(owner, "🎉")

    owner_client.delete(f"/messages/{message.id}/reactions/🎉")

    assert fetch_message(message)["reactions"] == {}


@pytest.mark.parametrize("text", ["a", "🎉🎉", "\ufe0f"])
def test_add_reaction_rejects_other_text(add_reaction, owner, text):
    assert add_reaction(owner, text).json["code"] == "invalid_emoji"


@pytest.mark.parametrize(("emoji", "expected_status"), [("😀", 200), ("🎉", 422)])
def test_only_existing_emoji_is_accepted_after_50(
    add_reaction, message, owner, member, emoji, expected_status
):
    message.reactions = {chr(ord("😀") + offset): [str(owner.id)] for offset in range(50)}

    assert add_reaction(member, emoji).status_code == expected_status
