"""Image decoding. These functions are CPU-bound, so callers run them in the thread pool."""

from dataclasses import dataclass
from io import BytesIO
from pathlib import Path

from PIL import ExifTags, Image, ImageOps
from pillow_heif import register_heif_opener

MAX_DECODED_PIXELS = 100_000_000
THUMBNAIL_SIZE = (1280, 1280)
AVATAR_SIZE = (256, 256)
# Pillow's other decoders are rarely audited, and its EPS decoder runs Ghostscript.
DECODED_FORMATS = ("JPEG", "PNG", "GIF", "WEBP", "HEIF", "AVIF", "BMP")
# The EXIF orientations that exchange width and height.
TRANSPOSED_ORIENTATIONS = (5, 6, 7, 8)

register_heif_opener()
Image.MAX_IMAGE_PIXELS = MAX_DECODED_PIXELS


@dataclass(frozen=True)
class Thumbnail:
    content: bytes
    source_width: int
    source_height: int


def create_thumbnail(path: Path) -> Thumbnail | None:
    """Return an upright WebP, or None if `path` is no decodable image within the pixel limit."""
    try:
        with Image.open(path, formats=DECODED_FORMATS) as image:
            if image.width * image.height > MAX_DECODED_PIXELS:
                return None
            return _render_thumbnail(image)
    except Exception:
        # The decoders raise many unrelated exception types for corrupt input.
        return None


def create_avatar(thumbnail_path: Path) -> bytes:
    """Return the centred square of a thumbnail as a WebP."""
    with Image.open(thumbnail_path) as image:
        return _encode_webp(ImageOps.fit(image, AVATAR_SIZE))


def _render_thumbnail(image: Image.Image) -> Thumbnail:
    width, height = image.size
    if image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_ORIENTATIONS:
        width, height = height, width
    thumbnail = _convert_to_rgb(image)
    # For a JPEG that is not loaded yet, this decodes at a reduced scale.
    thumbnail.thumbnail(THUMBNAIL_SIZE)
    return Thumbnail(_encode_webp(ImageOps.exif_transpose(thumbnail)), width, height)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode in ("RGB", "RGBA"):
        return image
    if image.mode == "I;16":
        # convert() clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    converted = image.convert("RGBA" if image.has_transparency_data else "RGB")
    # The profile describes the source's colour space.
    converted.info.pop("icc_profile", None)
    return converted


def _encode_webp(image: Image.Image) -> bytes:
    """Encode `image` with its colour profile but without EXIF data, which can hold a location."""
    output = BytesIO()
    image.save(output, "WEBP", icc_profile=image.info.get("icc_profile"))
    return output.getvalue()
