from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageOps, UnidentifiedImageError

from app.errors import InvalidFieldError
from app.limits import MAX_PHOTO_PIXELS

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_IMAGE_SIDE_PX = 2048
MAX_THUMBNAIL_SIDE_PX = 400
JPEG_QUALITY = 85


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    thumbnail: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    """Return `content` and its thumbnail as upright JPEG images without metadata."""
    image = decode_image(content)
    thumbnail = image.copy()
    thumbnail.thumbnail((MAX_THUMBNAIL_SIDE_PX, MAX_THUMBNAIL_SIDE_PX))
    return ProcessedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


def decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PHOTO_PIXELS:
            raise Image.DecompressionBombError
        image.thumbnail((MAX_IMAGE_SIDE_PX, MAX_IMAGE_SIDE_PX), reducing_gap=1)
        return convert_to_rgb(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        message = f"file exceeds {MAX_PHOTO_PIXELS} pixels"
        raise InvalidFieldError(message, field="file", code="too_many_pixels") from error
    except UnidentifiedImageError as error:
        message = f"file is not an image of the formats {', '.join(ACCEPTED_FORMATS)}"
        raise InvalidFieldError(message, field="file", code="unsupported_image") from error
    except (OSError, SyntaxError, ValueError) as error:
        message = "file is a truncated or corrupt image"
        raise InvalidFieldError(message, field="file", code="corrupt_image") from error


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
