from io import BytesIO

from PIL import Image

from crewfox.config import get_settings
from tests.conversations.factories import create_message


def post_upload(client, name="Plan.pdf", content=b"content", **parts):
    """Upload as the app does: the part's filename is an id, and `name` is a part of its own."""
    return client.post("/uploads", data={"file": (BytesIO(content), "id"), "name": name, **parts})


def upload_file(client, name="Plan.pdf", content=b"content", **parts):
    response = post_upload(client, name, content, **parts)
    assert response.status_code == 201, response.json
    return response.json


def upload_image(client, size=(40, 20)):
    return upload_file(client, "Photo.png", encode_image(Image.new("RGB", size), "PNG"))


def attach_to_task(client, task, *uploads):
    handles = [upload["handle"] for upload in uploads]
    return client.patch(f"/tasks/{task.id}", {"addedAttachmentHandles": handles})


def attach_to_message(conversation, sender, *uploads):
    handles = [upload["handle"] for upload in uploads]
    return create_message(conversation, sender, attachment_handles=handles)


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def download_image(client, url):
    return Image.open(BytesIO(client.get(url).data))


def list_stored_paths():
    return list(get_settings().upload_directory.glob("*/*"))
