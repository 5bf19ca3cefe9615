"""A mention is stored as `<@userId>`, so that no text outlives a rename or an account."""

import re
from collections.abc import Callable
from uuid import UUID

MENTION_PATTERN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")
TRUNCATED_MENTION_PATTERN = re.compile(r"<(@[0-9a-f-]*)?$")
MAX_EXCERPT_LENGTH = 200


def find_mentioned_user_ids(text: str) -> set[UUID]:
    return {UUID(user_id) for user_id in MENTION_PATTERN.findall(text)}


def replace_mentions(text: str, get_display_name: Callable[[UUID], str]) -> str:
    return MENTION_PATTERN.sub(lambda match: f"@{get_display_name(UUID(match[1]))}", text)


def build_excerpt(text: str) -> str:
    """Return the start of `text`, never ending inside a mention."""
    if len(text) <= MAX_EXCERPT_LENGTH:
        return text
    return TRUNCATED_MENTION_PATTERN.sub("", text[:MAX_EXCERPT_LENGTH]) + "…"
