from datetime import date

from sqlalchemy import Select

from app.branches.records import select_branch_records
from app.context import Caller, RequestContext
from app.licenses import schemas
from app.licenses.schemas import LicenseStatus
from app.models import License
from app.pagination import PageQuery, fetch_page
from app.schemas import Page


def select_visible_licenses(caller: Caller) -> Select[License]:
    statement = select_branch_records(caller, License)
    if caller.is_coordinator:
        return statement
    return statement.where(License.holder_id == caller.user_id)


def serialize_license(license: License, *, today: date) -> schemas.License:
    return schemas.License(
        id=license.id,
        branch_id=license.branch_id,
        holder_id=license.holder_id,
        type=license.type,
        number=license.number,
        expires_at=license.expires_at,
        status=LicenseStatus.EXPIRED if license.expires_at < today else LicenseStatus.ACTIVE,
        field_edited_at=license.field_edited_at,
    )


async def list_licenses(context: RequestContext, *, query: PageQuery) -> Page[schemas.License]:
    statement = select_visible_licenses(context.caller)
    page = await fetch_page(context.session, statement, sort_column=License.expires_at, query=query)
    items = [serialize_license(license, today=context.today) for license in page.items]
    return Page(items=items, next_cursor=page.next_cursor)
