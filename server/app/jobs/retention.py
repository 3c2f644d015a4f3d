from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import Services
from app.models import Branch, ProductApplication, User, WorkOrder
from app.work_orders.aggregate import mark_changed


async def remove_erased_applicators(session: AsyncSession, services: Services) -> None:
    """Remove an erased user from the product applications older than the retention period."""
    now = services.get_time()
    work_order_ids = await session.scalars(
        update(ProductApplication)
        .where(
            User.id == ProductApplication.created_by,
            User.erased_at.is_not(None),
            Branch.id == User.branch_id,
            ProductApplication.applied_at + func.make_interval(Branch.retention_years) <= now,
            ProductApplication.applicator_name.is_not(None),
        )
        .values(applicator_name=None, applicator_license_number=None)
        .returning(ProductApplication.work_order_id)
    )
    for work_order_id in set(work_order_ids):
        mark_changed(await session.get_one(WorkOrder, work_order_id), now=now)
    await session.commit()
