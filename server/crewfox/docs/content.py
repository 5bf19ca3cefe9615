"""Validates a page's ProseMirror JSON, and extracts what the server needs from it."""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError

from crewfox.config import MEBIBYTE
from crewfox.docs.content_nodes import IMAGE_PATH_PREFIX, Document, Element, Image, Text
from crewfox.errors import ValidationFailedError

MAX_CONTENT_BYTES = MEBIBYTE
MAX_CONTENT_DEPTH = 30

ERROR_CODES_BY_ATTRIBUTE = {"href": "page_link_not_allowed", "src": "page_image_not_allowed"}


@dataclass(frozen=True)
class ParsedContent:
    plain_text: str
    attachment_ids: list[UUID]


class ContentError(ValidationFailedError):
    def __init__(self, code: str, reason: str) -> None:
        super().__init__(f"contentJson: {reason}", code=code, field_errors={"contentJson": reason})


class ContentDepthError(ContentError):
    def __init__(self) -> None:
        super().__init__(
            "page_content_too_deep", f"Nodes nest more than {MAX_CONTENT_DEPTH} levels deep."
        )


def parse_content(content_json: str) -> ParsedContent:
    """Raise `ContentError` unless `content_json` is a valid page within the limits."""
    size_bytes = len(content_json.encode())
    if size_bytes > MAX_CONTENT_BYTES:
        raise ContentError(
            "page_content_too_large", f"{size_bytes} bytes exceed the limit of {MAX_CONTENT_BYTES}."
        )
    try:
        document = Document.model_validate_json(content_json)
    except ValidationError as error:
        raise _convert_validation_error(error) from error

    nodes = list(_iterate_nodes(document, depth=0))
    # Adjacent text nodes differ only in their marks, so they join without a separator.
    text = "".join(node.text if isinstance(node, Text) else "\n" for node in nodes)
    # JSON holds NUL as an escape sequence; PostgreSQL cannot store the character itself.
    lines = text.replace("\0", " ").splitlines()
    image_paths = [node.attrs.src for node in nodes if isinstance(node, Image)]
    return ParsedContent(
        plain_text="\n".join(line for line in lines if line.strip()),
        attachment_ids=[UUID(path.removeprefix(IMAGE_PATH_PREFIX)) for path in image_paths],
    )


def _iterate_nodes(node: Element, depth: int) -> Iterator[Element]:
    """Yield `node` and its descendants in document order."""
    if depth > MAX_CONTENT_DEPTH:
        raise ContentDepthError
    yield node
    for child in getattr(node, "content", ()):
        yield from _iterate_nodes(child, depth + 1)


def _convert_validation_error(error: ValidationError) -> ContentError:
    detail = error.errors(include_input=False, include_url=False)[0]
    # Pydantic's JSON parser has a depth limit of its own, and no error type for it.
    if detail["type"] == "json_invalid" and "recursion limit" in detail["msg"]:
        return ContentDepthError()
    path = ["doc", *map(str, detail["loc"])]
    code = ERROR_CODES_BY_ATTRIBUTE.get(path[-1], "page_content_invalid")
    return ContentError(code, f"{'.'.join(path)}: {detail['msg']}")
