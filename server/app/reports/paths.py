from collections.abc import Sequence

from reportlab.pdfgen.canvas import Canvas
from reportlab.pdfgen.pathobject import PDFPathObject


def build_polyline(canvas: Canvas, vertices: Sequence[tuple[float, float]]) -> PDFPathObject:
    path: PDFPathObject = canvas.beginPath()
    path.moveTo(*vertices[0])
    for vertex in vertices[1:]:
        path.lineTo(*vertex)
    return path
