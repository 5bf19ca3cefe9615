"""Builders of the ProseMirror nodes of the sample pages."""

Node = dict[str, object]


def build_text(text: str, *mark_types: str) -> Node:
    return {"type": "text", "text": text, "marks": [{"type": name} for name in mark_types]}


def build_link(text: str, href: str) -> Node:
    return {"type": "text", "text": text, "marks": [{"type": "link", "attrs": {"href": href}}]}


def build_paragraph(*parts: str | Node) -> Node:
    content = [build_text(part) if isinstance(part, str) else part for part in parts]
    return {"type": "paragraph", "content": content}


def build_heading(text: str) -> Node:
    return {"type": "heading", "attrs": {"level": 2}, "content": [build_text(text)]}


def build_quote(text: str) -> Node:
    return {"type": "blockquote", "content": [build_paragraph(text)]}


def build_code_block(code: str) -> Node:
    return {"type": "codeBlock", "content": [build_text(code)]}


def build_list(list_type: str, *texts: str) -> Node:
    items = [{"type": "listItem", "content": [build_paragraph(text)]} for text in texts]
    return {"type": list_type, "content": items}


def build_task_list(*texts: str, checked_count: int = 0) -> Node:
    items = [
        {
            "type": "taskItem",
            "attrs": {"checked": index < checked_count},
            "content": [build_paragraph(text)],
        }
        for index, text in enumerate(texts)
    ]
    return {"type": "taskList", "content": items}
