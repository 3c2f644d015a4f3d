from io import BytesIO
from math import ceil

from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

# 170 dpi, which the power-of-two reduction usually exceeds.
PIXELS_PER_POINT = 170 / 72
JPEG_QUALITY = 80


def reduce_photo(content: bytes, *, print_size: float) -> bytes:
    """Return the JPEG image with enough pixels to print its longer side at `print_size`."""
    image = Image.open(BytesIO(content))
    scale = PIXELS_PER_POINT * print_size / max(image.size)
    # The decoder reduces by a power of two, which is several times faster than resampling.
    image.draft("RGB", (ceil(image.width * scale), ceil(image.height * scale)))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def draw_photo(canvas: Canvas, content: bytes, width: float, height: float) -> None:
    """Draw the whole image, centered in a box at the origin."""
    canvas.drawImage(ImageReader(BytesIO(content)), 0, 0, width, height, preserveAspectRatio=True)
