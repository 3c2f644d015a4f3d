import struct
from dataclasses import dataclass
from io import BytesIO

from PIL import ExifTags, Image, UnidentifiedImageError

from app.errors import ContentTooLargeError, InvalidFieldError
from app.limits import MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_SIDE_PX = 2048
MAX_THUMBNAIL_SIDE_PX = 400
JPEG_QUALITY = 85

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    """Return `content` and its thumbnail as upright JPEG images without metadata."""
    if len(content) > MAX_PHOTO_BYTES:
        raise ContentTooLargeError(f"file exceeds {MAX_PHOTO_BYTES} bytes")
    image = decode_image(content)
    thumbnail = image.copy()
    thumbnail.thumbnail((MAX_THUMBNAIL_SIDE_PX, MAX_THUMBNAIL_SIDE_PX))
    return ProcessedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        return convert_to_rgb(apply_orientation(scale_down_image(image)))
    except Image.DecompressionBombError as error:
        message = f"file exceeds {MAX_PHOTO_PIXELS} pixels"
        raise InvalidFieldError(message, field="file", code="too_many_pixels") from error
    except UnidentifiedImageError as error:
        message = f"file is not an image of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidFieldError(message, field="file", code="unsupported_image") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is a truncated or corrupt image"
        raise InvalidFieldError(message, field="file", code="corrupt_image") from error


def scale_down_image(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # convert() alone clips 16-bit values to white instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    elif image.mode in {"1", "P"}:
        # Pillow resizes these modes by nearest neighbor, which drops a floor plan's thin lines.
        image = image.convert("RGBA")
    image.thumbnail((MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX), reducing_gap=1)
    image.load()
    return image


def apply_orientation(image: Image.Image) -> Image.Image:
    """Unlike ImageOps.exif_transpose, accept an image whose EXIF block is malformed."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (SyntaxError, struct.error):
        return image
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(orientation)
    return image if transposition is None else image.transpose(transposition)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image.convert("RGB")
    # A floor plan is often dark lines on a transparent ground, which JPEG would make black.
    background = Image.new("RGBA", image.size, "white")
    return Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")


def encode_jpeg(image: Image.Image) -> bytes:
    # Pillow copies the JPEG comment from info.
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
