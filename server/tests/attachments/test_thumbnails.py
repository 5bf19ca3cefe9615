import pytest
from PIL import ExifTags, Image

from tests.attachments.factories import download_image, encode_image, upload_file, upload_image

ROTATE_CLOCKWISE = 6


def create_thumbnail(client, image, image_format, **options):
    upload = upload_file(client, "Photo", encode_image(image, image_format, **options))
    return download_image(client, upload["thumbnailUrl"])


def encode_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return exif.tobytes()


def test_large_image_is_scaled_down(client):
    upload = upload_image(client, (2560, 1280))

    assert download_image(client, upload["thumbnailUrl"]).size == (1280, 640)


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_thumbnail_is_upright(client, image_format):
    image = Image.new("RGB", (128, 64))
    image.paste("white", (0, 0, 64, 64))
    exif = encode_exif(ExifTags.Base.Orientation, ROTATE_CLOCKWISE)

    thumbnail = create_thumbnail(client, image, image_format, exif=exif).convert("L")

    assert thumbnail.size == (64, 128)
    assert thumbnail.getpixel((32, 16)) > 200 > thumbnail.getpixel((32, 112))


@pytest.mark.parametrize("image_format", ["JPEG", "HEIF"])
def test_dimensions_follow_orientation(client, image_format):
    exif = encode_exif(ExifTags.Base.Orientation, ROTATE_CLOCKWISE)
    content = encode_image(Image.new("RGB", (128, 64)), image_format, exif=exif)

    upload = upload_file(client, "Photo", content)

    assert (upload["width"], upload["height"]) == (64, 128)


def test_thumbnail_has_no_exif_data(client):
    exif = encode_exif(ExifTags.Base.Artist, "Mia")

    assert not create_thumbnail(client, Image.new("RGB", (8, 8)), "JPEG", exif=exif).getexif()


def test_thumbnail_keeps_transparency(client):
    assert create_thumbnail(client, Image.new("LA", (8, 8)), "PNG").getpixel((0, 0))[3] == 0


@pytest.mark.parametrize(
    ("mode", "gray", "image_format"),
    [("I;16", 32768, "PNG"), ("CMYK", (0, 0, 0, 127), "JPEG"), ("P", (128, 128, 128), "GIF")],
)
def test_color_mode_is_converted(client, mode, gray, image_format):
    thumbnail = create_thumbnail(client, Image.new(mode, (8, 8), gray), image_format)

    assert thumbnail.getpixel((0, 0)) == pytest.approx((128, 128, 128), abs=3)


def test_truncated_image_is_plain_file(client):
    content = encode_image(Image.effect_noise((64, 64), 50), "PNG")

    assert upload_file(client, "Photo.png", content[:200])["thumbnailUrl"] is None


def test_thumbnail_of_plain_file_is_not_found(client):
    assert client.get(f"{upload_file(client)['url']}/thumbnail").status_code == 404
