from dataclasses import dataclass

from crewfox.schemas import MAX_POSTGRESQL_INTEGER
from crewfox_dev.seed.context import SeedContext, SeedUser, backdate_requests
from crewfox_dev.seed.message_samples import (
    CONVERSATION_MESSAGES,
    DISCUSSION_MESSAGES,
    PINNED_MESSAGES,
    SampleMessage,
)
from crewfox_dev.seed.sample_files import draw_document, draw_dome_poster, draw_sunset_poster

MESSAGE_INTERVAL_MINUTES = 6


@dataclass(frozen=True)
class SeedConversation:
    context: SeedContext
    id: str

    def send_message(self, sender: SeedUser, age_minutes: int, text: str, **fields: object) -> str:
        event = {"type": "send", "conversationId": self.id, "text": text, **fields}
        with backdate_requests(minutes=age_minutes):
            return sender.send_event(event)

    def send_files(
        self, sender: SeedUser, age_minutes: int, text: str, files: dict[str, bytes]
    ) -> str:
        with backdate_requests(minutes=age_minutes):
            handles = [
                sender.upload_file(self.context.workspace_id, name, content)["handle"]
                for name, content in files.items()
            ]
        return self.send_message(sender, age_minutes, text, attachmentHandles=handles)

    def send_messages(
        self, age_hours: int, messages: list[SampleMessage], parent_id: str | None = None
    ) -> None:
        for index, (sender_name, text) in enumerate(messages):
            age_minutes = age_hours * 60 - index * MESSAGE_INTERVAL_MINUTES
            sender = getattr(self.context, sender_name)
            self.send_message(sender, age_minutes, text, parentId=parent_id)


def seed_conversations(context: SeedContext) -> None:
    conversations = _create_conversations(context)
    for name, text in PINNED_MESSAGES:
        message_id = conversations[name].send_message(context.maya, 72 * 60, text)
        context.maya.put(f"/messages/{message_id}/pin")
    for name, age_hours, messages in CONVERSATION_MESSAGES:
        conversations[name].send_messages(age_hours, messages)
    for task_title, age_hours, messages in DISCUSSION_MESSAGES:
        conversations["Launch"].send_messages(
            age_hours, messages, context.task_ids_by_title[task_title]
        )
    _share_posters(context, conversations["design-review"])
    _share_press_kit(context, conversations["design-review"])
    _share_press_kit(context, conversations["Launch"])
    review_id = conversations["design-review"].send_message(context.jonas, 20, "Looks great.")
    context.jonas.patch(
        f"/messages/{review_id}", {"text": "Looks great. I fixed one typo on page 2."}
    )
    _mark_everything_read(context)
    _send_unread_messages(context, conversations)


def _create_conversations(context: SeedContext) -> dict[str, SeedConversation]:
    """Return Maya's conversations by name. A direct one has the other user's attribute name."""
    maya, jonas, priya, tomas = context.maya, context.jonas, context.priya, context.tomas
    workspace = {"workspaceId": context.workspace_id}
    for name, topic, is_private, creator, members in (
        ("design-review", "Share early, share often", False, maya, [jonas, priya, tomas]),
        ("leads", "Plans and budgets", True, maya, [jonas]),
        ("inspiration", "Things worth a second look", False, tomas, [priya]),
    ):
        values = {**workspace, "name": name, "topic": topic, "isPrivate": is_private}
        channel = creator.post("/conversations", values)
        for member in members:
            creator.post(f"/conversations/{channel['id']}/members", {"userIds": [member.id]})

    items = maya.get("/conversations", **workspace)["items"]
    conversations = {item["name"]: SeedConversation(context, item["id"]) for item in items}
    for name, user in (("jonas", jonas), ("priya", priya), ("tomas", tomas)):
        direct = maya.post("/conversations/direct", {**workspace, "memberIds": [user.id]})
        conversations[name] = SeedConversation(context, direct["id"])
    return conversations


def _share_posters(context: SeedContext, channel: SeedConversation) -> None:
    files = {"Poster sunset.png": draw_sunset_poster(), "Poster dome.png": draw_dome_poster()}
    message_id = channel.send_files(context.tomas, 73, "Two directions for the café poster", files)
    _add_reactions(context, message_id)
    for sender, age_minutes, text in (
        (context.maya, 62, "The sunset one. It reads from across the street."),
        (context.priya, 55, "Agreed 👍🏽"),
    ):
        channel.send_message(sender, age_minutes, text, parentId=message_id)


def _share_press_kit(context: SeedContext, conversation: SeedConversation) -> None:
    files = {"Press kit v3.pdf": draw_document("Press kit")}
    text = "Press kit is ready for a last look 🎉"
    _add_reactions(context, conversation.send_files(context.priya, 48, text, files))


def _add_reactions(context: SeedContext, message_id: str) -> None:
    for user in (context.maya, context.jonas, context.tomas):
        user.put(f"/messages/{message_id}/reactions/🎉")
    context.jonas.put(f"/messages/{message_id}/reactions/👀")


def _mark_everything_read(context: SeedContext) -> None:
    for user in (context.maya, context.jonas, context.priya, context.tomas, context.elena):
        for item in user.get("/conversations", workspaceId=context.workspace_id)["items"]:
            user.send_event(
                {"type": "read", "conversationId": item["id"], "sequence": MAX_POSTGRESQL_INTEGER}
            )
        user.post(f"/notifications/read?workspaceId={context.workspace_id}")


def _send_unread_messages(context: SeedContext, conversations: dict[str, SeedConversation]) -> None:
    pricing_task = {
        "projectId": context.project_ids_by_name["Launch"],
        "taskId": context.task_ids_by_title["Pricing page, final layout"],
    }
    mention = f"<@{context.maya.id}> can we close this one today?"
    conversations["Launch"].send_message(context.jonas, 20, mention, taskReferences=[pricing_task])
    for name, sender, age_minutes, text in (
        ("general", context.jonas, 41, "The new desks arrive on Monday."),
        ("general", context.priya, 37, "Do we get to keep the plants?"),
        ("general", context.jonas, 30, "Every single one 🌿"),
        ("priya", context.priya, 14, "Sent you the invoice"),
        ("Launch", context.tomas, 8, "We still need tablet screenshots for the store"),
        ("general", context.tomas, 3, "Lunch at one? 🍜"),
    ):
        conversations[name].send_message(sender, age_minutes, text)
