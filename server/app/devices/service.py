from app.branches.records import select_branch_records
from app.context import RequestContext
from app.models import Device
from app.pagination import PageQuery, RowPage, fetch_page


async def list_devices(context: RequestContext, *, query: PageQuery) -> RowPage[Device]:
    statement = select_branch_records(context.caller, Device)
    return await fetch_page(context.session, statement, sort_column=Device.serial, query=query)
