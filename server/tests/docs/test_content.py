from uuid import UUID

import pytest

from crewfox.docs.content import MAX_CONTENT_BYTES, MAX_CONTENT_DEPTH, ContentError, parse_content
from tests.docs.factories import build_content_json, build_paragraph, build_text_content_json


def get_error_code(content_json):
    with pytest.raises(ContentError) as error_info:
        parse_content(content_json)
    return error_info.value.code


def build_link_content_json(href):
    return build_content_json(build_paragraph("link", [{"type": "link", "attrs": {"href": href}}]))


def build_nested_content_json(depth):
    """Return a page whose text node is at `depth`."""
    node = build_paragraph("deep")
    for _ in range(depth - 2):
        node = {"type": "blockquote", "content": [node]}
    return build_content_json(node)


def build_sized_content_json(size_bytes):
    return build_text_content_json("x" * (size_bytes - len(build_text_content_json(""))))


def test_plain_text_separates_blocks():
    content_json = build_content_json(build_paragraph("One"), build_paragraph("Two"))

    assert parse_content(content_json).plain_text == "One\nTwo"


def test_plain_text_joins_a_partly_bold_word():
    paragraph = build_paragraph("Crew", [{"type": "bold"}])
    paragraph["content"].append({"type": "text", "text": "fox"})

    assert parse_content(build_content_json(paragraph)).plain_text == "Crewfox"


def test_plain_text_has_no_nul_character():
    assert parse_content(build_text_content_json("a\0b")).plain_text == "a b"


@pytest.mark.parametrize(
    "href", ["https://example.com", "HTTP://example.com", "mailto:a@example.com", "crewfox://x"]
)
def test_link_with_allowed_scheme_is_accepted(href):
    assert parse_content(build_link_content_json(href)).plain_text == "link"


@pytest.mark.parametrize("href", ["javascript:alert(1)", " https://a.example", "data:,x", "/a", ""])
def test_link_with_other_scheme_is_refused(href):
    assert get_error_code(build_link_content_json(href)) == "page_link_not_allowed"


@pytest.mark.parametrize("src", ["https://example.com/a.png", f"/uploads/{UUID(int=1)}/../../me"])
def test_image_must_be_an_upload(src):
    content_json = build_content_json({"type": "image", "attrs": {"src": src}})

    assert get_error_code(content_json) == "page_image_not_allowed"


@pytest.mark.parametrize(
    "content_json",
    [
        "",
        "[]",
        build_content_json(),
        build_content_json({"type": "table"}),
        build_content_json({"type": "text", "text": "outside a paragraph"}),
        build_content_json({"type": "heading", "attrs": {"level": 4}}),
        build_content_json({"type": "bulletList", "content": [build_paragraph("not an item")]}),
        build_text_content_json("\ud800"),
    ],
)
def test_malformed_content_is_refused(content_json):
    assert get_error_code(content_json) == "page_content_invalid"


def test_content_at_the_depth_limit_is_accepted():
    assert parse_content(build_nested_content_json(MAX_CONTENT_DEPTH)).plain_text == "deep"


@pytest.mark.parametrize("depth", [MAX_CONTENT_DEPTH + 1, 300])
def test_content_past_the_depth_limit_is_refused(depth):
    assert get_error_code(build_nested_content_json(depth)) == "page_content_too_deep"


def test_content_at_the_size_limit_is_saved(client, page):
    body = {"version": 1, "contentJson": build_sized_content_json(MAX_CONTENT_BYTES)}

    assert client.patch(f"/docs/{page.id}", body).status_code == 200


def test_content_past_the_size_limit_is_refused(client, page):
    body = {"version": 1, "contentJson": build_sized_content_json(MAX_CONTENT_BYTES + 1)}

    response = client.patch(f"/docs/{page.id}", body)

    assert (response.status_code, response.json["code"]) == (422, "page_content_too_large")
