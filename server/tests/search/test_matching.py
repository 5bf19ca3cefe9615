import pytest

from crewfox.search import statements
from tests.conversations.factories import create_channel, create_messages
from tests.docs.factories import create_page, create_space
from tests.projects.factories import create_project, create_task


@pytest.fixture
def project(workspace):
    return create_project(workspace)


def get_titles(response):
    return [result["title"] for result in response.json["items"]]


@pytest.mark.parametrize(
    ("title", "query"),
    [
        ("Pricing page", "PRIC"),
        ("Pricing page", " page  pricing "),
        ("Pricing page", "“pricing page”"),
        ("Café menu", "cafe menu"),
        ("Cafe menu", "café menu"),
        ("Cafe\u0301 menu", '"café menu"'),
        ("Große Straße", "strasse"),
        ("Привет", "привет"),
        ("Don’t ship", "don't"),
        ("我们明天发布新版本", "发布"),
        ("明日は東京で会議です", "東京"),
        ("ﾃﾞｻﾞｲﾝ", "デザイン"),
        ("Ship it 🎉", "🎉"),
        ("50% off", "50%"),
    ],
)
def test_query_finds_title(search_workspace, project, title, query):
    create_task(project, title=title)

    assert get_titles(search_workspace(query)) == [title]


@pytest.mark.parametrize(
    "query", ["%", "％", "_", "\\", "'", '""', '"page pricing"', "pricing plan"]
)
def test_query_does_not_find_other_title(search_workspace, project, query):
    create_task(project, title="Pricing page")

    assert get_titles(search_workspace(query)) == []


def test_title_match_ranks_above_newer_description_match(search_workspace, project):
    create_task(project, title="Budget")
    create_task(project, title="Plan", description="Within budget")

    assert get_titles(search_workspace("budget")) == ["Budget", "Plan"]


def test_excerpt_holds_match_at_end_of_long_page(search_workspace, workspace):
    create_page(create_space(workspace), title="Travel", text="word " * 2000 + "budget")

    (result,) = search_workspace("travel budget").json["items"]

    assert result["excerpt"].endswith("word budget")


def test_overview_truncates_type_after_five_results(search_workspace, project):
    for _ in range(6):
        create_task(project, title="Budget")

    results = search_workspace("budget").json

    assert (len(results["items"]), results["truncatedTypes"]) == (5, ["task"])


def test_cursor_pages_through_every_result(search_workspace, project):
    task_ids = [str(create_task(project, title="Budget").id) for _ in range(31)]

    first_page = search_workspace("budget", type="task").json
    last_page = search_workspace("budget", type="task", cursor=first_page["nextCursor"]).json

    assert [result["id"] for result in first_page["items"] + last_page["items"]] == task_ids[::-1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("recent_message_count", [2, 7])
def test_newest_messages_are_found_inside_and_beyond_recent_range(
    search_workspace, monkeypatch, workspace, owner, recent_message_count
):
    monkeypatch.setattr(statements, "RECENT_MESSAGE_COUNT", recent_message_count)
    messages = create_messages(create_channel(workspace), owner, 7, text="Budget")
    expected_ids = [str(message.id) for message in reversed(messages[-5:])]

    assert [result["id"] for result in search_workspace("budget").json["items"]] == expected_ids


def test_search_has_constant_query_count(search_workspace, project):
    expected_count = search_workspace("budget").query_count
    for _ in range(3):
        create_task(project, title="Budget")

    assert search_workspace("budget").query_count == expected_count
