from typing import Literal
from uuid import UUID

from app.branches.records import get_branch_record, get_referenced_record, is_already_created
from app.context import RequestContext, check_coordinator_role
from app.licenses.schemas import LicenseCreate, LicensePatch
from app.models import License, User
from app.mutations.base import BranchMutation
from app.mutations.patches import apply_patch
from app.users.service import check_not_erased


class CreateLicense(BranchMutation):
    type: Literal["license.create"] = "license.create"
    payload: LicenseCreate

    async def apply(self, context: RequestContext) -> set[UUID]:
        check_coordinator_role(context.caller)
        holder = await get_referenced_record(
            context, User, self.payload.holder_id, field="holderId"
        )
        check_not_erased(holder)
        if await is_already_created(context, License, self.payload.id):
            return set()
        context.session.add(License(branch_id=context.caller.branch_id, **dict(self.payload)))
        return {self.payload.holder_id}


class UpdateLicense(BranchMutation):
    type: Literal["license.update"] = "license.update"
    record_id: UUID
    payload: LicensePatch

    async def apply(self, context: RequestContext) -> set[UUID]:
        check_coordinator_role(context.caller)
        license = await get_branch_record(context, License, self.record_id)
        check_not_erased(await context.session.get_one(User, license.holder_id))
        apply_patch(license, self.payload, now=context.now)
        return {license.holder_id}


LicenseMutation = CreateLicense | UpdateLicense
