from reportlab.platypus import Flowable, Spacer

from app.models import Photo, WorkOrder
from app.reports import theme
from app.reports.blocks import build_grid, build_heading, calculate_cell_width
from app.reports.data import ReportData
from app.reports.images import draw_photo
from app.reports.text import CENTER, build_paragraph, draw_text

ASPECT_RATIO = 4 / 3
# More photos than this are printed smaller, in three columns.
MAX_TWO_COLUMN_PHOTO_COUNT = 4


class PhotoFigure(Flowable):
    def __init__(self, content: bytes | None, width: float) -> None:
        super().__init__()
        self.content = content
        self.width = width
        self.height = width / ASPECT_RATIO

    def draw(self) -> None:
        frame = self.canv.beginPath()
        frame.roundRect(0, 0, self.width, self.height, theme.CORNER_RADIUS)
        self.canv.setFillColor(theme.BACKGROUND)
        self.canv.clipPath(frame, stroke=0, fill=1)
        if self.content is None:
            x, y = self.width / 2, self.height / 2
            draw_text(self.canv, x, y, "Photo not available", theme.LABEL, CENTER)
        else:
            draw_photo(self.canv, self.content, self.width, self.height)


def list_own_photos(work_order: WorkOrder) -> list[Photo]:
    photos = [photo for photo in work_order.photos if not photo.is_inherited]
    return sorted(photos, key=lambda photo: photo.taken_at)


def get_column_count(work_order: WorkOrder) -> int:
    return 2 if len(list_own_photos(work_order)) <= MAX_TWO_COLUMN_PHOTO_COUNT else 3


def calculate_print_size(work_order: WorkOrder, photo: Photo) -> float:
    if work_order.plan and work_order.plan.background_photo_id == photo.id:
        return theme.CONTENT_WIDTH
    return calculate_cell_width(get_column_count(work_order))


def build_photos_section(data: ReportData) -> list[Flowable]:
    photos = list_own_photos(data.work_order)
    if not photos:
        return []
    column_count = get_column_count(data.work_order)
    width = calculate_cell_width(column_count)
    cells = [build_cell(data, photo, width) for photo in photos]
    first_row_height = max(
        sum(flowable.wrap(width, theme.PAGE_HEIGHT)[1] for flowable in cell)
        for cell in cells[:column_count]
    )
    return [
        *build_heading("Photos", content_height=first_row_height),
        build_grid(cells, column_count),
    ]


def build_cell(data: ReportData, photo: Photo, width: float) -> list[Flowable]:
    return [
        PhotoFigure(data.photo_contents.get(photo.id), width),
        Spacer(0, 4),
        build_paragraph(photo.caption, theme.CELL),
        build_paragraph(data.format_instant(photo.taken_at), theme.LABEL),
    ]
