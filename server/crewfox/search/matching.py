"""Turns a query into SQL conditions over `search_text` columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    Text,
    Uuid,
    and_,
    bindparam,
    func,
    select,
)

from crewfox.extensions import db

# A phrase in double quotes, or a word.
TERM_PATTERN = re.compile(r'"([^"]+)"|([^\s"]+)')
LIKE_METACHARACTER_PATTERN = re.compile(r"[\\%_]")
# Normalization can change a text's length, so a match's offset in the original is approximate.
# The app finds the match within this many characters, and crops the excerpt around it.
EXCERPT_RADIUS = 400
# pg_trgm indexes two letters or digits with the character after them, and the start of a word.
TRIGRAM_PATTERN = re.compile(r"[^\W_]{2}.|[\W_][^\W_]")

TextColumn = SQLColumnExpression[str]


@dataclass(frozen=True)
class TermParameters:
    """The placeholders of one term. A statement holds no term's text, so that it can be reused."""

    index: int
    is_mention: bool
    has_trigram: bool

    @classmethod
    def from_text(cls, index: int, text: str) -> Self:
        has_trigram = TRIGRAM_PATTERN.search(text) is not None
        return cls(index, is_mention=text.startswith("@"), has_trigram=has_trigram)

    @property
    def text(self) -> BindParameter[str]:
        return bindparam(f"term_text_{self.index}", type_=Text)

    @property
    def like_pattern(self) -> BindParameter[str]:
        return bindparam(f"term_pattern_{self.index}", type_=Text)

    @property
    def mentioned_user_ids(self) -> BindParameter[Sequence[UUID]]:
        return bindparam(f"term_user_ids_{self.index}", type_=ARRAY(Uuid))


Terms = Sequence[TermParameters]


def parse_terms(query: str) -> list[str]:
    """Return the distinct terms of `query`, normalized by the function that built the index."""
    normalized_query = db.session.scalars(select(normalize_text(query))).one()
    terms = (phrase.strip() or word for phrase, word in TERM_PATTERN.findall(normalized_query))
    return list(dict.fromkeys(filter(None, terms)))


def normalize_text(text: TextColumn | str) -> ColumnElement[str]:
    return func.normalize_search_text(text, type_=Text)


def build_like_pattern(text: str) -> str:
    """Match `text` as a substring, since Chinese and Japanese have no word separators."""
    return "%" + LIKE_METACHARACTER_PATTERN.sub(r"\\\g<0>", text) + "%"


def build_match_condition(search_text: TextColumn, terms: Terms) -> ColumnElement[bool]:
    return and_(*(_build_term_condition(search_text, term) for term in terms))


def build_excerpt(
    search_text: TextColumn, title: TextColumn, body: TextColumn, terms: Terms
) -> ColumnElement[str]:
    """Return the part of `body` around its first match. `search_text` is `title`, then `body`."""
    normalized_body = func.substr(search_text, func.length(title) + 1)
    match_offset = func.least(
        *(func.nullif(func.strpos(normalized_body, term.text), 0) for term in terms)
    )
    return func.substr(body, func.greatest(match_offset - EXCERPT_RADIUS, 1), 2 * EXCERPT_RADIUS)


def _build_term_condition(search_text: TextColumn, term: TermParameters) -> ColumnElement[bool]:
    is_match = search_text.like(term.like_pattern)
    # IS TRUE rules out a scan of the whole trigram index, which takes ten times as long as one of
    # the table. PostgreSQL would choose it when `random_page_cost` is low.
    return is_match if term.has_trigram else is_match.is_(True)
