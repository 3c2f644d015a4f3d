from io import BytesIO

from reportlab import rl_config
from reportlab.platypus import BaseDocTemplate

from app.reports import theme
from app.reports.data import ReportData
from app.reports.pages import ReportCanvas, build_page_templates
from app.reports.sections.clearance import build_clearance_section
from app.reports.sections.corrections import build_corrections_section
from app.reports.sections.exposure import build_exposure_section
from app.reports.sections.pests import build_pests_section
from app.reports.sections.photos import build_photos_section
from app.reports.sections.plan import build_plan_section
from app.reports.sections.products import build_products_section
from app.reports.sections.readings import build_readings_section
from app.reports.sections.runs import build_runs_section
from app.reports.sections.summary import build_summary_section
from app.reports.sections.trend import build_trend_section
from app.reports.sections.visit import build_site_section, build_visit_section

# ASCII85 makes each image a quarter larger, and its encoder is pure Python.
rl_config.useA85 = 0

SECTION_BUILDERS = (
    build_summary_section,
    build_visit_section,
    build_site_section,
    build_products_section,
    build_runs_section,
    build_pests_section,
    build_plan_section,
    build_trend_section,
    build_exposure_section,
    build_clearance_section,
    build_photos_section,
    build_readings_section,
    build_corrections_section,
)


def render_report(data: ReportData) -> bytes:
    output = BytesIO()
    document = BaseDocTemplate(
        output,
        pagesize=(theme.PAGE_WIDTH, theme.PAGE_HEIGHT),
        pageTemplates=build_page_templates(data),
        initialFontName=theme.REGULAR_FONT,
        title=f"Service report {data.work_order.code}",
        subject=data.work_order.client_name,
        author=data.branch_name,
        creator="Pestmark",
        lang="en",
    )
    flowables = [flowable for build_section in SECTION_BUILDERS for flowable in build_section(data)]
    document.build(flowables, canvasmaker=ReportCanvas)
    return output.getvalue()
