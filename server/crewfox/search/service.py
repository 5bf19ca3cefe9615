from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select

from crewfox.auth.models import User
from crewfox.extensions import db
from crewfox.members.visibility import build_viewer_parameters, build_visibility_condition
from crewfox.search import statements
from crewfox.search.execution import load_matches
from crewfox.search.matching import TermParameters, build_like_pattern, parse_terms
from crewfox.search.read_conditions import load_readable_ids
from crewfox.search.schemas import SearchQuery, SearchResult, SearchResultList, SearchResultType
from crewfox.workspaces.models import Membership

RESULTS_PER_TYPE = 5
RESULTS_PER_PAGE = 30


def search_workspace(viewer: Membership, query: SearchQuery) -> SearchResultList:
    """Return one page of `query.type`, or without it the first matches of every type."""
    results = SearchResultList(items=[], truncated_types=[], next_cursor=None)
    texts_by_term = {
        TermParameters.from_text(index, term_text): term_text
        for index, term_text in enumerate(parse_terms(query.query))
    }
    if not texts_by_term:
        return results

    shape = statements.SearchShape(viewer.role, tuple(texts_by_term))
    limit = RESULTS_PER_PAGE if query.type else RESULTS_PER_TYPE
    # The extra row tells whether more follow.
    parameters = {
        **_load_parameters(viewer, texts_by_term),
        "offset": query.cursor,
        "limit": limit + 1,
    }
    result_types = [query.type] if query.type else SearchResultType
    for result_type, rows in load_matches(result_types, shape, parameters).items():
        results.items += [SearchResult(type=result_type, **row) for row in rows[:limit]]
        if len(rows) > limit:
            results.truncated_types.append(result_type)

    if query.type in results.truncated_types:
        results.next_cursor = query.cursor + limit
    return results


def _load_parameters(
    viewer: Membership, texts_by_term: Mapping[TermParameters, str]
) -> dict[str, object]:
    parameters = {
        **build_viewer_parameters(viewer),
        **load_readable_ids(viewer),
        "recent_message_count": statements.RECENT_MESSAGE_COUNT,
    }
    for term, term_text in texts_by_term.items():
        parameters[term.text.key] = term_text
        parameters[term.like_pattern.key] = build_like_pattern(term_text)
        if term.is_mention:
            name = term_text.removeprefix("@")
            parameters[term.mentioned_user_ids.key] = _find_member_ids(viewer, name)
    return parameters


def _find_member_ids(viewer: Membership, name: str) -> Sequence[UUID]:
    statement = (
        select(User.id)
        .join(Membership)
        .where(
            User.search_text.like(build_like_pattern(name)), build_visibility_condition(viewer.role)
        )
    )
    return db.session.scalars(statement, build_viewer_parameters(viewer)).all()
