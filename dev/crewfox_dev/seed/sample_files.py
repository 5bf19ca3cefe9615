"""Pictures and documents for the sample messages, drawn in code."""

from io import BytesIO

from PIL import Image, ImageDraw

POSTER_SIZE = (1280, 1040)
PAGE_SIZE = (1240, 1754)


def draw_sunset_poster() -> bytes:
    image = Image.new("RGB", POSTER_SIZE, "#E8804A")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 624, *POSTER_SIZE), fill="#24506B")
    canvas.circle((832, 416), 232, fill="#FFD9A0")
    return _encode_image(image, "PNG")


def draw_dome_poster() -> bytes:
    image = Image.new("RGB", POSTER_SIZE, "#2F6B5A")
    ImageDraw.Draw(image).circle((640, 1040), 496, fill="#F2E9D8")
    return _encode_image(image, "PNG")


def draw_document(title: str) -> bytes:
    image = Image.new("RGB", PAGE_SIZE, "white")
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, PAGE_SIZE[0], 560), fill="#EB5F1C")
    canvas.text((120, 360), title, fill="white", font_size=96)
    canvas.text((120, 660), "Acme Design", fill="#191919", font_size=48)
    return _encode_image(image, "PDF")


def _encode_image(image: Image.Image, image_format: str) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format)
    return buffer.getvalue()
