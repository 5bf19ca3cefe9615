"""Turns a query into SQL conditions over `search_text` columns."""

import re

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, func, select

from crewfox.extensions import db

# A phrase in double quotes, or a word.
TERM_PATTERN = re.compile(r'"([^"]+)"|([^\s"]+)')
# Normalization can change a text's length, so a match's offset in the original is approximate.
# The app finds the match within this many characters, and crops the excerpt around it.
EXCERPT_RADIUS = 400

TextColumn = SQLColumnExpression[str]


def parse_terms(query: str) -> list[str]:
    """Return the distinct terms of `query`, normalized by the function that built the index."""
    normalized_query = db.session.scalars(select(normalize_text(query))).one()
    terms = (phrase.strip() or word for phrase, word in TERM_PATTERN.findall(normalized_query))
    return list(dict.fromkeys(filter(None, terms)))


def normalize_text(text: TextColumn | str) -> ColumnElement[str]:
    return func.normalize_search_text(text, type_=Text)


def build_match_condition(search_text: TextColumn, terms: list[str]) -> ColumnElement[bool]:
    """Require each term as a substring, since Chinese and Japanese have no word separators."""
    return and_(*(search_text.contains(term, autoescape=True) for term in terms))


def build_excerpt(
    search_text: TextColumn, title: TextColumn, body: TextColumn, terms: list[str]
) -> ColumnElement[str]:
    """Return the part of `body` around its first match. `search_text` is `title`, then `body`."""
    normalized_body = func.substr(search_text, func.length(title) + 1)
    match_offset = func.least(
        *(func.nullif(func.strpos(normalized_body, term), 0) for term in terms)
    )
    return func.substr(body, func.greatest(match_offset - EXCERPT_RADIUS, 1), 2 * EXCERPT_RADIUS)
