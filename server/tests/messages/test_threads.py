from tests.conversations.factories import build_send_event, create_channel, create_message


def test_replies_are_summarized_on_root(fetch_message, channel, message, owner, member):
    for sender in (member, owner, member):
        last_reply = create_message(channel, sender, parentId=message.id)

    root = fetch_message(message)

    assert root["replyCount"] == 3
    assert root["replySenderIds"] == [str(member.id), str(owner.id)]
    assert root["lastReplyAt"] == fetch_message(last_reply)["sentAt"]


def test_change_set_of_reply_includes_root(connect_socket, channel, message, member):
    socket = connect_socket(member)

    reply = create_message(channel, member, parentId=message.id)

    (event,) = socket.receive_events("message.new")
    assert [item["id"] for item in event["changeSet"]["items"]] == [str(message.id), str(reply.id)]


def test_deleted_reply_is_not_counted(owner_client, fetch_message, channel, message, owner):
    reply = create_message(channel, owner, parentId=message.id)

    owner_client.delete(f"/messages/{reply.id}")

    assert fetch_message(message)["replyCount"] == 0


def test_replies_outlive_deleted_root(owner_client, fetch_message, channel, message, member):
    reply = create_message(channel, member, "Agreed", parentId=message.id)

    owner_client.delete(f"/messages/{message.id}")

    assert fetch_message(reply)["text"] == "Agreed"


def test_reply_cannot_have_replies(connect_socket, channel, message, owner):
    reply = create_message(channel, owner, parentId=message.id)

    result = connect_socket(owner).send_event(build_send_event(channel, parentId=reply.id))

    assert result["error"]["code"] == "parent_not_found"


def test_parent_must_be_in_same_conversation(connect_socket, workspace, message, owner):
    event = build_send_event(create_channel(workspace, name="other"), parentId=message.id)

    assert connect_socket(owner).send_event(event)["error"]["code"] == "parent_not_found"
