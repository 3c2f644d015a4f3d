from typing import Literal
from uuid import UUID

from sqlalchemy import select

from app.branches.records import get_referenced_record
from app.clearance.rules import list_fumigant_applications
from app.clearance.service import check_application_deletable, restart_fumigation
from app.context import RequestContext
from app.limits import MAX_PRODUCT_APPLICATION_COUNT
from app.models import License, Product, ProductApplication, User, WorkOrder
from app.mutations.base import FieldMutation
from app.mutations.records import check_record_count, delete_own_record, find_record, is_new_record
from app.product_applications.schemas import ProductApplicationCreate
from app.products.schemas import ProductDetails
from app.work_orders.status import check_started


class CreateProductApplication(FieldMutation):
    """An archived product is accepted: an offline phone can have applied it already."""

    type: Literal["productApplication.create"] = "productApplication.create"
    payload: ProductApplicationCreate

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        body = self.payload
        if not is_new_record(work_order, work_order.product_applications, body.id):
            return
        check_started(work_order)
        product = await get_referenced_record(context, Product, body.product_id, field="productId")
        check_record_count(
            work_order.product_applications,
            max_count=MAX_PRODUCT_APPLICATION_COUNT,
            code="too_many_product_applications",
        )
        license = await get_applicator_license(context, work_order)
        applicator = await context.session.get_one(User, license.holder_id)
        application = ProductApplication(
            **body.model_dump(by_alias=False, exclude={"applied_at"}),
            product=ProductDetails.model_validate(product).model_dump(),
            applied_at=self.get_event_time(body.applied_at, context.now),
            applicator_name=applicator.display_name,
            applicator_license_number=license.number,
            # Not the caller, who can be a coordinator: erasure finds the name by this id.
            created_by=applicator.id,
        )
        work_order.product_applications.append(application)
        if product.fumigant:
            restart_fumigation(work_order)


class DeleteProductApplication(FieldMutation):
    type: Literal["productApplication.delete"] = "productApplication.delete"
    record_id: UUID

    async def apply(self, context: RequestContext, work_order: WorkOrder) -> None:
        fumigant_application = find_record(list_fumigant_applications(work_order), self.record_id)
        if fumigant_application:
            check_application_deletable(work_order=work_order, application=fumigant_application)
        delete_own_record(
            context.caller, work_order, work_order.product_applications, self.record_id
        )
        if fumigant_application:
            restart_fumigation(work_order)


async def get_applicator_license(context: RequestContext, work_order: WorkOrder) -> License:
    """Return the work order's license, or a former assignee's own for their late field record."""
    caller = context.caller
    if (
        caller.user_id == work_order.assignee_id
        or caller.user_id not in work_order.former_assignee_ids
    ):
        return work_order.license
    licenses = await context.session.scalars(
        select(License)
        .where(License.holder_id == caller.user_id)
        .order_by((License.type == work_order.license.type).desc(), License.expires_at.desc())
        .limit(1)
    )
    return licenses.one()


ProductApplicationMutation = CreateProductApplication | DeleteProductApplication
