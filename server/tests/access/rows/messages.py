from crewfox.conversations.models import Conversation
from crewfox.extensions import db
from tests.access.table import PROJECT_MANAGERS, PROJECT_READERS, allow_event, allow_operation
from tests.conversations.factories import build_send_event, create_message


def get_conversation(scenario):
    return db.session.get_one(Conversation, scenario.project["conversationId"])


def build_conversation_query(scenario):
    return {"conversationId": scenario.project["conversationId"]}


def create_message_path(scenario):
    return f"/messages/{create_message(get_conversation(scenario), scenario.member).id}"


@allow_operation(PROJECT_READERS)
def list_messages(scenario):
    return scenario.client.get("/messages", query=build_conversation_query(scenario))


@allow_operation(PROJECT_READERS)
def list_message_history(scenario):
    return scenario.client.get("/messages/history", query=build_conversation_query(scenario))


@allow_operation(PROJECT_READERS)
def list_pinned_messages(scenario):
    return scenario.client.get("/messages/pinned", query=build_conversation_query(scenario))


@allow_operation(PROJECT_READERS)
def get_message(scenario):
    return scenario.client.get(create_message_path(scenario))


@allow_operation({"member"})
def update_message(scenario):
    return scenario.client.patch(create_message_path(scenario), {"text": "Corrected"})


@allow_operation(PROJECT_MANAGERS)
def delete_message(scenario):
    return scenario.client.delete(create_message_path(scenario))


@allow_operation(PROJECT_READERS)
def add_reaction(scenario):
    return scenario.client.put(f"{create_message_path(scenario)}/reactions/🎉")


@allow_operation(PROJECT_READERS)
def remove_reaction(scenario):
    return scenario.client.delete(f"{create_message_path(scenario)}/reactions/🎉")


@allow_operation(PROJECT_READERS)
def pin_message(scenario):
    return scenario.client.put(f"{create_message_path(scenario)}/pin")


@allow_operation(PROJECT_READERS)
def unpin_message(scenario):
    return scenario.client.delete(f"{create_message_path(scenario)}/pin")


@allow_event("send", PROJECT_READERS)
def build_send(scenario):
    return build_send_event(get_conversation(scenario))


@allow_event("read", PROJECT_READERS)
def build_read(scenario):
    return {"type": "read", "sequence": 1, **build_conversation_query(scenario)}


@allow_event("typing", PROJECT_READERS)
def build_typing(scenario):
    return {"type": "typing", **build_conversation_query(scenario)}
