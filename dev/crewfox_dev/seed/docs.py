import json
from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from PIL import Image, ImageDraw

from crewfox_dev.seed.context import SeedContext, SeedUser, backdate_requests
from crewfox_dev.seed.page_nodes import (
    Node,
    build_code_block,
    build_heading,
    build_link,
    build_list,
    build_paragraph,
    build_quote,
    build_task_list,
    build_text,
)


@dataclass(frozen=True)
class SeedSpace:
    id: str
    author: SeedUser

    def create_page(self, title: str, *blocks: Node, parent_id: str | None = None) -> str:
        page_id = str(uuid4())
        values = {"title": title, "contentJson": _serialize_content(*blocks), "parentId": parent_id}
        self.author.post("/docs", {"id": page_id, "spaceId": self.id, **values})
        return page_id


def seed_docs(context: SeedContext) -> None:
    with backdate_requests(days=12):
        handbook = _create_space(context, context.maya, "Handbook", "📘")
        brand = _create_space(context, context.tomas, "Brand", "🎨")
        process_page_id = _seed_handbook(handbook)
        _seed_logo_page(context, brand)
        tone_page_id = _seed_tone_page(brand)
        tone_page_link = (
            f"crewfox://workspaces/{context.workspace_id}/spaces/{brand.id}/pages/{tone_page_id}"
        )
        checklist_id = handbook.create_page(
            "Launch checklist", *_build_checklist(tone_page_link, 0), parent_id=process_page_id
        )
        handbook.create_page(
            "Design reviews",
            build_paragraph("Thursdays at 14:00. Bring one screen and one question about it."),
            parent_id=process_page_id,
        )

    # Each edit ticks one more item, which gives the page a history.
    for version, editor, age_hours in ((1, context.jonas, 68), (2, context.priya, 2)):
        content_json = _serialize_content(*_build_checklist(tone_page_link, version))
        with backdate_requests(hours=age_hours):
            editor.patch(f"/docs/{checklist_id}", {"version": version, "contentJson": content_json})


def _serialize_content(*blocks: Node) -> str:
    return json.dumps({"type": "doc", "content": blocks})


def _create_space(context: SeedContext, author: SeedUser, name: str, icon: str) -> SeedSpace:
    values = {"workspaceId": context.workspace_id, "name": name, "icon": icon}
    return SeedSpace(author.post("/doc-spaces", values)["id"], author)


def _seed_handbook(space: SeedSpace) -> str:
    """Return the id of the page "How we work"."""
    space.create_page(
        "Welcome",
        build_paragraph(
            "This handbook is how Acme Design runs. If a page is wrong or out of date, ",
            build_text("change it", "bold"),
            ": every earlier version is kept.",
        ),
        build_heading("Your first week"),
        build_task_list(
            "Add a photo to your profile", "Say hello in #general", "Sit in on a design review"
        ),
    )
    process_page_id = space.create_page(
        "How we work",
        build_paragraph("We plan on Monday, review on Thursday and ship when it is ready."),
        build_quote("If it took a meeting to decide, it deserves a page."),
    )
    time_off_id = space.create_page(
        "Time off", build_paragraph("Everyone has 28 days a year. Tell Maya two weeks ahead.")
    )
    space.create_page(
        "Public holidays",
        build_paragraph("The studio is closed from 24 December to 2 January."),
        parent_id=time_off_id,
    )
    return process_page_id


def _seed_logo_page(context: SeedContext, space: SeedSpace) -> None:
    upload = space.author.upload_file(context.workspace_id, "Key visual.png", _draw_key_visual())
    details = {name: upload[name] for name in ("width", "height", "mimeType", "sizeBytes")}
    space.create_page(
        "Logo and colours",
        build_paragraph(
            "Warm above, deep below. Always give the sun ",
            build_text("room to breathe", "italic"),
            ".",
        ),
        {"type": "image", "attrs": {"src": upload["url"], "alt": upload["name"], **details}},
        build_heading("Palette"),
        build_paragraph("Import these from ", build_text("tokens.css", "code"), "."),
        build_code_block("--sunset: #E8814D;\n--harbour: #25506B;\n--sand: #FFD9A3;"),
    )


def _seed_tone_page(space: SeedSpace) -> str:
    return space.create_page(
        "Tone of voice",
        build_paragraph("Write the way you would explain it across a table."),
        build_list(
            "bulletList",
            "Lead with what changes for the reader",
            "Prefer the short word",
            "Say sorry once, then fix it",
        ),
    )


def _build_checklist(tone_page_link: str, checked_count: int) -> list[Node]:
    return [
        build_paragraph(
            "Work through this page a week before each release. If a date slips, tell the project"
            " chat, and read ",
            build_link("Tone of voice", tone_page_link),
            " before you write to customers.",
        ),
        build_heading("One week before"),
        build_task_list(
            "Agree the date with the client",
            "Freeze the copy",
            "Send the press kit",
            "Test the sign-up flow on a phone and a tablet",
            checked_count=checked_count,
        ),
        build_heading("On the day"),
        build_list(
            "orderedList",
            "Publish the pricing page",
            "Send the welcome e-mail",
            "Tell the support team",
        ),
    ]


def _draw_key_visual() -> bytes:
    image = Image.new("RGB", (2560, 896), "#E8814D")
    canvas = ImageDraw.Draw(image)
    canvas.circle((1790, 340), 172, fill="#FFD9A3")
    canvas.rectangle((0, 556, 2560, 896), fill="#25506B")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()
