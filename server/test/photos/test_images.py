from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageDraw

from app.errors import InvalidFieldError
from app.photos.images import process_image
from test.support.builders import build_image


def encode_image(image, format, **save_options):
    output = BytesIO()
    image.save(output, format, **save_options)
    return output.getvalue()


def open_processed_image(content):
    return Image.open(BytesIO(process_image(content).content))


def build_exif(orientation=6):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.Base.Make] = "private"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    return exif


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (64, 48), (0, 0)),
        (2, (64, 48), (63, 0)),
        (3, (64, 48), (63, 47)),
        (4, (64, 48), (0, 47)),
        (5, (48, 64), (0, 0)),
        (6, (48, 64), (47, 0)),
        (7, (48, 64), (47, 63)),
        (8, (48, 64), (0, 63)),
    ],
)
def test_orientation_is_applied(orientation, expected_size, expected_corner):
    source = Image.new("L", (64, 48))
    source.paste(255, (0, 0, 16, 16))

    image = open_processed_image(encode_image(source, "JPEG", exif=build_exif(orientation)))

    assert image.size == expected_size
    assert image.getpixel(expected_corner) == (255, 255, 255)


@pytest.mark.parametrize("format", ["JPEG", "PNG", "WEBP"])
def test_all_metadata_is_stripped(format):
    metadata = {"comment": b"private", "xmp": b"private", "icc_profile": b"private"}
    content = build_image(format=format, exif=build_exif(), **metadata)

    image = process_image(content)

    assert b"private" in content
    assert b"private" not in image.content + image.thumbnail


def test_exif_tag_of_the_wrong_type_does_not_refuse_the_photo():
    # Renames the text tag Make (0x010F) to XResolution (0x011A), which must be a rational.
    exif = build_exif().tobytes().replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    assert open_processed_image(build_image(exif=exif)).size == (48, 64)


def test_large_image_and_its_thumbnail_are_scaled_down():
    image = process_image(build_image((4096, 1024)))

    assert (image.width, image.height) == (2048, 512)
    assert Image.open(BytesIO(image.thumbnail)).size == (400, 100)


@pytest.mark.parametrize("size", [(16, 16), (5000, 16)])
@pytest.mark.parametrize(
    ("mode", "format", "color", "expected_color"),
    [
        ("I;16", "PNG", 0x8000, (128, 128, 128)),
        ("CMYK", "JPEG", (0, 255, 255, 0), (255, 0, 0)),
        ("L", "JPEG", 64, (64, 64, 64)),
        ("RGBA", "PNG", (0, 0, 0, 0), (255, 255, 255)),
        ("LA", "PNG", (0, 0), (255, 255, 255)),
    ],
)
def test_color_mode_is_converted_to_rgb(size, mode, format, color, expected_color):
    image = open_processed_image(encode_image(Image.new(mode, size, color), format))

    assert image.getpixel((0, 0)) == pytest.approx(expected_color, abs=2)


@pytest.mark.parametrize("mode", ["1", "P"])
def test_thin_line_of_a_floor_plan_survives_scaling(mode):
    source = Image.new("L", (8192, 64), "white")
    ImageDraw.Draw(source).line([(100, 0), (100, 63)], fill="black")

    image = open_processed_image(encode_image(source.convert(mode), "PNG"))

    darkest_value, _ = image.convert("L").getextrema()
    assert darkest_value < 230


@pytest.mark.filterwarnings("ignore:::PIL")
@settings(max_examples=300, derandomize=True, database=None, deadline=None)
@given(
    format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    replacements=st.dictionaries(st.integers(0, 700), st.integers(0, 255), max_size=4),
)
def test_corrupt_file_is_decoded_or_refused(format, replacements):
    content = bytearray(build_image(format=format, exif=build_exif()))
    for index, value in replacements.items():
        content[index % len(content)] = value

    try:
        outcome = open_processed_image(bytes(content)).format
    except InvalidFieldError as error:
        outcome = error.code

    assert outcome in {"JPEG", "corrupt_image", "unsupported_image", "too_many_pixels"}
