"""The ProseMirror schema of a page. Attributes that the app does not read are not checked."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field

IMAGE_PATH_PREFIX = "/uploads/"
IMAGE_PATH_PATTERN = rf"^{IMAGE_PATH_PREFIX}[0-9a-f]{{8}}(-[0-9a-f]{{4}}){{3}}-[0-9a-f]{{12}}$"
LINK_URL_PATTERN = r"(?i)^(https?://|mailto:|crewfox://)\S"


class Attributes(BaseModel):
    model_config = ConfigDict(strict=True)


class LinkAttributes(Attributes):
    href: str = Field(pattern=LINK_URL_PATTERN)


class HeadingAttributes(Attributes):
    level: int = Field(ge=1, le=3)


class OrderedListAttributes(Attributes):
    # The editor stores null for a pasted list whose `start` is not a number.
    start: int | None


class TaskItemAttributes(Attributes):
    checked: bool


class ImageAttributes(Attributes):
    src: str = Field(pattern=IMAGE_PATH_PATTERN)
    alt: str | None = None
    width: int | None = Field(default=None, gt=0)
    height: int | None = Field(default=None, gt=0)
    mime_type: str | None = Field(default=None, alias="mimeType")
    size_bytes: int | None = Field(default=None, alias="sizeBytes", ge=0)


class Element(BaseModel):
    model_config = ConfigDict(strict=True, extra="forbid")


class StyleMark(Element):
    type: Literal["bold", "italic", "underline", "strike", "code"]


class LinkMark(Element):
    type: Literal["link"]
    attrs: LinkAttributes


Marks = list[Annotated[StyleMark | LinkMark, Field(discriminator="type")]]


class Text(Element):
    type: Literal["text"]
    text: str = Field(min_length=1)
    marks: Marks = []


class HardBreak(Element):
    type: Literal["hardBreak"]
    marks: Marks = []


InlineContent = list[Annotated[Text | HardBreak, Field(discriminator="type")]]


class Paragraph(Element):
    type: Literal["paragraph"]
    content: InlineContent = []


class Heading(Element):
    type: Literal["heading"]
    attrs: HeadingAttributes
    content: InlineContent = []


class CodeBlock(Element):
    type: Literal["codeBlock"]
    attrs: Attributes | None = None
    content: list[Text] = []


class HorizontalRule(Element):
    type: Literal["horizontalRule"]


class Image(Element):
    type: Literal["image"]
    attrs: ImageAttributes


class BlockContainer(Element):
    content: list["Block"] = Field(min_length=1)


class Document(BlockContainer):
    type: Literal["doc"]


class Blockquote(BlockContainer):
    type: Literal["blockquote"]


class ListItem(BlockContainer):
    type: Literal["listItem"]


class TaskItem(BlockContainer):
    type: Literal["taskItem"]
    attrs: TaskItemAttributes


class BulletList(Element):
    type: Literal["bulletList"]
    content: list[ListItem] = Field(min_length=1)


class OrderedList(Element):
    type: Literal["orderedList"]
    attrs: OrderedListAttributes | None = None
    content: list[ListItem] = Field(min_length=1)


class TaskList(Element):
    type: Literal["taskList"]
    content: list[TaskItem] = Field(min_length=1)


Block = Annotated[
    Paragraph
    | Heading
    | CodeBlock
    | HorizontalRule
    | Image
    | Blockquote
    | BulletList
    | OrderedList
    | TaskList,
    Field(discriminator="type"),
]
