"""The headers and footers."""

from dataclasses import replace
from threading import Lock

from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import Frame, PageTemplate

from app.reports import theme
from app.reports.data import ReportData
from app.reports.formatting import format_date, join_parts
from app.reports.text import RIGHT, draw_text, truncate_text
from app.reports.theme import CONTENT_WIDTH, MARGIN, PAGE_HEIGHT, PAGE_WIDTH

BANNER_HEIGHT = 104
BANNER_TITLE = replace(theme.TITLE, color=theme.SURFACE)
BANNER_SUBTITLE = replace(theme.SUBTITLE, color=theme.PRIMARY_TINT)
FOOTER_HEIGHT = 54
FOOTER_BASELINE = 28
RIGHT_EDGE = PAGE_WIDTH - MARGIN
MARK_VIEW_SIZE = 48

# Saving subsets the fonts through a read position that all threads share.
font_lock = Lock()


class ReportCanvas(Canvas):
    """Each page refers to a form for its number, which is defined once the page count is known."""

    def save(self) -> None:
        page_count = self.getPageNumber() - 1
        for page_number in range(1, page_count + 1):
            self.beginForm(get_page_number_form_name(page_number))
            text = f"Page {page_number} of {page_count}"
            draw_text(self, RIGHT_EDGE, FOOTER_BASELINE, text, theme.LABEL, RIGHT)
            self.endForm()
        with font_lock:
            super().save()


def get_page_number_form_name(page_number: int) -> str:
    return f"pageNumber{page_number}"


def build_page_templates(data: ReportData) -> list[PageTemplate]:
    return [
        PageTemplate(
            "first",
            frames=[build_frame(header_height=BANNER_HEIGHT + 22)],
            onPage=lambda canvas, _: draw_banner(canvas, data),
            onPageEnd=lambda canvas, _: draw_footer(canvas, data),
            autoNextPageTemplate="later",
        ),
        PageTemplate(
            "later",
            frames=[build_frame(header_height=72)],
            onPage=lambda canvas, _: draw_running_header(canvas, data),
            onPageEnd=lambda canvas, _: draw_footer(canvas, data),
        ),
    ]


def build_frame(*, header_height: float) -> Frame:
    height = PAGE_HEIGHT - header_height - FOOTER_HEIGHT
    return Frame(
        MARGIN,
        FOOTER_HEIGHT,
        CONTENT_WIDTH,
        height,
        leftPadding=0,
        bottomPadding=0,
        rightPadding=0,
        topPadding=0,
    )


def draw_banner(canvas: Canvas, data: ReportData) -> None:
    work_order = data.work_order
    bottom = PAGE_HEIGHT - BANNER_HEIGHT
    canvas.setFillColor(theme.PRIMARY)
    canvas.rect(0, bottom, PAGE_WIDTH, BANNER_HEIGHT, stroke=0, fill=1)
    canvas.setFillColor(theme.SURFACE)
    canvas.roundRect(MARGIN, bottom + 26, 46, 46, 11, stroke=0, fill=1)
    draw_mark(canvas, MARGIN + 4, bottom + 30, 38)

    text_left, title_baseline, subtitle_baseline = MARGIN + 60, bottom + 51, bottom + 33
    branch_name = truncate_text(data.branch_name, BANNER_SUBTITLE, CONTENT_WIDTH - 150)
    completion_date = format_date(work_order.completed_at or data.issued_at, data.time_zone)
    draw_text(canvas, text_left, title_baseline, "Service report", BANNER_TITLE)
    draw_text(canvas, text_left, subtitle_baseline, branch_name, BANNER_SUBTITLE)
    draw_text(canvas, RIGHT_EDGE, title_baseline, work_order.code, BANNER_TITLE, RIGHT)
    draw_text(canvas, RIGHT_EDGE, subtitle_baseline, completion_date, BANNER_SUBTITLE, RIGHT)


def draw_running_header(canvas: Canvas, data: ReportData) -> None:
    baseline = PAGE_HEIGHT - 42
    client_name = truncate_text(data.work_order.client_name, theme.LABEL, CONTENT_WIDTH - 170)
    draw_mark(canvas, MARGIN - 2.5, baseline - 6, 18)
    title = f"Service report {data.work_order.code}"
    draw_text(canvas, MARGIN + 19, baseline, title, theme.BOLD_CELL)
    draw_text(canvas, RIGHT_EDGE, baseline, client_name, theme.LABEL, RIGHT)
    draw_divider(canvas, baseline - 12)


def draw_footer(canvas: Canvas, data: ReportData) -> None:
    text = join_parts(
        truncate_text(data.branch_name, theme.LABEL, CONTENT_WIDTH / 3),
        f"Issued {format_date(data.issued_at, data.time_zone)}",
        f"Times in {data.time_zone.key.replace('_', ' ')}",
    )
    draw_divider(canvas, FOOTER_BASELINE + 14)
    draw_text(canvas, MARGIN, FOOTER_BASELINE, text, theme.LABEL)
    canvas.doForm(get_page_number_form_name(canvas.getPageNumber()))


def draw_divider(canvas: Canvas, y: float) -> None:
    canvas.setStrokeColor(theme.BORDER)
    canvas.setLineWidth(0.5)
    canvas.line(MARGIN, y, RIGHT_EDGE, y)


def draw_mark(canvas: Canvas, x: float, y: float, size: float) -> None:
    """Draw the shield with the coordinates of the app's assets/mark.svg."""
    canvas.saveState()
    canvas.translate(x, y + size)
    canvas.scale(size / MARK_VIEW_SIZE, -size / MARK_VIEW_SIZE)
    shield = canvas.beginPath()
    shield.moveTo(24, 3)
    shield.lineTo(41, 9.5)
    shield.lineTo(41, 23)
    shield.curveTo(41, 33.5, 34, 41.5, 24, 45)
    shield.curveTo(14, 41.5, 7, 33.5, 7, 23)
    shield.lineTo(7, 9.5)
    shield.close()
    canvas.setFillColor(theme.PRIMARY)
    canvas.drawPath(shield, stroke=0, fill=1)

    canvas.setFillColor(theme.SURFACE)
    canvas.setStrokeColor(theme.SURFACE)
    canvas.setLineWidth(2.4)
    canvas.setLineCap(1)
    canvas.circle(24, 23, 7.5)
    canvas.circle(24, 23, 2.8, stroke=0, fill=1)
    canvas.lines([(24, 11.5, 24, 15), (24, 31, 24, 34.5), (12.5, 23, 16, 23), (32, 23, 35.5, 23)])
    canvas.restoreState()
