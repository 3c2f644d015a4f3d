from functools import cache
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, Text, func, select

from app.branches.records import RecordT, select_branch_records
from app.branches.service import get_branch
from app.context import RequestContext
from app.licenses.service import select_visible_licenses, serialize_license
from app.models import (
    Base,
    Branch,
    BranchRecord,
    Credential,
    Device,
    License,
    Product,
    TreatmentProfile,
    TreatmentType,
    User,
)
from app.sync.schemas import ReferenceData
from app.users.service import select_visible_users

# The lists that are the same for every user of a branch.
SHARED_MODELS: dict[str, type[BranchRecord]] = {
    "treatment_types": TreatmentType,
    "treatment_profiles": TreatmentProfile,
    "devices": Device,
    "products": Product,
}
# These change all day, and the reference data does not include them.
UNHASHED_COLUMN_KEYS = {User.last_synced_at.key, Branch.next_order_number.key}


async def load_reference_data(context: RequestContext) -> ReferenceData:
    """Load what the app needs offline besides work orders."""
    session, caller = context.session, context.caller
    users = await session.scalars(select_visible_users(caller).order_by(User.id))
    licenses = await session.scalars(select_visible_licenses(caller).order_by(License.id))
    shared_lists = {
        name: await list_branch_records(context, model) for name, model in SHARED_MODELS.items()
    }
    return ReferenceData.model_validate(
        {
            "branch": await get_branch(context),
            "users": users.all(),
            "licenses": [serialize_license(license, today=context.today) for license in licenses],
            **shared_lists,
        }
    )


async def list_branch_records(context: RequestContext, model: type[RecordT]) -> list[RecordT]:
    statement = select_branch_records(context.caller, model).order_by(model.id)
    return list(await context.session.scalars(statement))


async def calculate_reference_data_hash(context: RequestContext) -> str:
    """Hash every input of `load_reference_data` in one statement, without loading the rows."""
    caller = context.caller
    users = select_visible_users(caller).outerjoin(User.credential)
    inputs = (
        # A license's status depends on the date.
        context.today,
        aggregate_rows(select(Branch).where(Branch.id == caller.branch_id), Branch),
        aggregate_rows(users, User),
        aggregate_rows(select_visible_licenses(caller), License),
        *(
            aggregate_rows(select_branch_records(caller, model), model)
            for model in SHARED_MODELS.values()
        ),
    )
    hashes = await context.session.scalars(select(func.md5(func.concat(*inputs), type_=Text)))
    return hashes.one()


def aggregate_rows(statement: Select[Any], model: type[Base]) -> ScalarSelect[Any]:
    return statement.with_only_columns(build_row_array(model)).scalar_subquery()


@cache
def build_row_array(model: type[Base]) -> ColumnElement[Any]:
    columns = model.__table__.columns
    row = func.row(*(column for column in columns if column.key not in UNHASHED_COLUMN_KEYS))
    if model is User:
        row = func.row(row, Credential.email, Credential.password_hash.is_(None))
    return func.array_agg(row).aggregate_order_by(columns.id)
