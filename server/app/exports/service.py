from collections.abc import AsyncIterator
from datetime import datetime, time, timedelta

from app.context import RequestContext
from app.exports.csv_format import BYTE_ORDER_MARK, format_rows
from app.exports.schemas import ExportQuery, ExportType
from app.exports.statements import EXPORT_DEFINITIONS
from app.models import WorkOrder
from app.work_orders.visibility import build_visible_condition

BATCH_ROW_COUNT = 1000


async def stream_export(
    context: RequestContext, *, export_type: ExportType, query: ExportQuery
) -> AsyncIterator[str]:
    """Yield the CSV in batches from a server-side cursor, so that memory use is constant."""
    time_zone = context.caller.time_zone
    definition = EXPORT_DEFINITIONS[export_type]
    start = datetime.combine(query.from_date, time.min, time_zone)
    end = datetime.combine(query.to_date + timedelta(days=1), time.min, time_zone)
    statement = (
        definition.statement.where(build_visible_condition(context.caller))
        .where(definition.time_column >= start, definition.time_column < end)
        .order_by(definition.time_column, WorkOrder.code)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    result = await context.session.stream(statement)
    yield BYTE_ORDER_MARK + format_rows([result.keys()], time_zone)
    async for rows in result.partitions():
        yield format_rows(rows, time_zone)
