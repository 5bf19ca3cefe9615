import json

from crewfox.docs import pages, spaces
from crewfox.docs.schemas import DocSpaceCreate, PageCreate
from crewfox.extensions import db


def build_paragraph(text, marks=()):
    return {"type": "paragraph", "content": [{"type": "text", "text": text, "marks": marks}]}


def build_content_json(*blocks):
    return json.dumps({"type": "doc", "content": blocks})


def build_text_content_json(text):
    return build_content_json(build_paragraph(text))


def create_space(workspace, creator=None, name="Handbook"):
    values = DocSpaceCreate(workspace_id=workspace.id, name=name, icon="📘")
    space = spaces.create_space(values, creator.id if creator else workspace.owner_id)
    db.session.commit()
    return space


def create_page(space, title="Welcome", parent=None, text="Hello"):
    values = PageCreate(
        space_id=space.id,
        parent_id=parent.id if parent else None,
        title=title,
        content_json=build_text_content_json(text),
    )
    page = pages.create_page(space, values, space.created_by)
    db.session.commit()
    return page


def create_nested_pages(space, level_count):
    """Create `level_count` pages, each the child of the one before it."""
    path = [create_page(space, "Level 1")]
    for level in range(2, level_count + 1):
        path.append(create_page(space, f"Level {level}", parent=path[-1]))
    return path
