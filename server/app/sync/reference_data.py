from hashlib import sha256

from app.branches.records import RecordT, select_branch_records
from app.branches.service import get_branch
from app.context import RequestContext
from app.licenses.service import select_visible_licenses, serialize_license
from app.models import Device, License, Product, TreatmentProfile, TreatmentType, User
from app.sync.schemas import ReferenceData
from app.users.service import select_visible_users


async def load_reference_data(context: RequestContext) -> ReferenceData:
    """Load what the app needs offline besides work orders. Sorting by id keeps the hash stable."""
    session, caller = context.session, context.caller
    users = await session.scalars(select_visible_users(caller).order_by(User.id))
    licenses = await session.scalars(select_visible_licenses(caller).order_by(License.id))
    return ReferenceData.model_validate(
        {
            "branch": await get_branch(context),
            "users": users.all(),
            "licenses": [serialize_license(license, today=context.today) for license in licenses],
            "treatment_types": await list_branch_records(context, TreatmentType),
            "treatment_profiles": await list_branch_records(context, TreatmentProfile),
            "devices": await list_branch_records(context, Device),
            "products": await list_branch_records(context, Product),
        }
    )


async def list_branch_records(context: RequestContext, model: type[RecordT]) -> list[RecordT]:
    statement = select_branch_records(context.caller, model).order_by(model.id)
    return list(await context.session.scalars(statement))


def calculate_reference_data_hash(reference_data: ReferenceData) -> str:
    return sha256(reference_data.model_dump_json().encode()).hexdigest()
