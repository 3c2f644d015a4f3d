from io import BytesIO
from math import ceil

from PIL import Image
from reportlab.lib.utils import ImageReader
from reportlab.pdfgen.canvas import Canvas

# About 200 dpi.
PIXELS_PER_POINT = 2.8
JPEG_QUALITY = 80


def draw_photo(canvas: Canvas, content: bytes, width: float, height: float) -> None:
    """Draw the whole JPEG image, at print resolution, centered in a box at the origin."""
    image = Image.open(BytesIO(content))
    scale = PIXELS_PER_POINT * min(width / image.width, height / image.height)
    # The decoder reduces by a power of two, which is several times faster than resampling.
    image.draft("RGB", (ceil(image.width * scale), ceil(image.height * scale)))
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY)
    output.seek(0)
    canvas.drawImage(ImageReader(output), 0, 0, width, height, preserveAspectRatio=True)
