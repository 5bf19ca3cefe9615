from emoji import EMOJI_DATA, STATUS

from crewfox.conversations.permissions import ConversationAccess
from crewfox.errors import ValidationFailedError
from crewfox.messages.models import Message
from crewfox.messages.service import lock_message, record_chat_participants, require_not_deleted

MAX_DISTINCT_REACTION_COUNT = 50
VARIATION_SELECTOR = "\ufe0f"

# Keyboards differ in where they put the variation selector, so the keys have none.
_QUALIFIED_EMOJI = {
    emoji.replace(VARIATION_SELECTOR, ""): emoji
    for emoji, properties in EMOJI_DATA.items()
    if properties["status"] in (STATUS["fully_qualified"], STATUS["component"])
}


def add_reaction(message: Message, access: ConversationAccess, emoji: str) -> None:
    emoji = _normalize_emoji(emoji)
    lock_message(message, access.conversation, "reaction")
    require_not_deleted(message)
    user_ids = message.reactions.get(emoji, [])
    if not user_ids and len(message.reactions) >= MAX_DISTINCT_REACTION_COUNT:
        raise ValidationFailedError(
            f"A message has at most {MAX_DISTINCT_REACTION_COUNT} distinct reactions.",
            code="reaction_limit_reached",
        )
    if str(access.user_id) not in user_ids:
        message.reactions = {**message.reactions, emoji: [*user_ids, str(access.user_id)]}
    record_chat_participants(access)


def remove_reaction(message: Message, access: ConversationAccess, emoji: str) -> None:
    emoji = _normalize_emoji(emoji)
    lock_message(message, access.conversation, "reaction")
    remaining_ids = [
        user_id for user_id in message.reactions.get(emoji, []) if user_id != str(access.user_id)
    ]
    reactions = {**message.reactions, emoji: remaining_ids}
    if not remaining_ids:
        del reactions[emoji]
    message.reactions = reactions


def _normalize_emoji(emoji: str) -> str:
    qualified_emoji = _QUALIFIED_EMOJI.get(emoji.replace(VARIATION_SELECTOR, ""))
    if qualified_emoji is None:
        raise ValidationFailedError("emoji is not a single Unicode emoji.", code="invalid_emoji")
    return qualified_emoji
