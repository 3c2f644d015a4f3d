from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.context import Services
from app.database import create_database_engine
from app.models import Branch
from app.settings import Settings
from dev.demo.attention import add_deletion_request, add_late_records, add_reported_problem
from dev.demo.branch import create_demo_branch
from dev.demo.equipment import add_devices, build_products
from dev.demo.orders import PENDING_ORDERS, add_order
from dev.demo.repeat_visits import add_repeat_visits
from dev.demo.treatments import add_active_fumigation, add_cleared_fumigation, add_heat_treatment


async def seed_empty_database(settings: Settings, services: Services) -> None:
    engine = create_database_engine(settings)
    # The outer transaction makes the seed atomic, although each mutation commits its session.
    async with engine.begin() as connection:
        session = AsyncSession(connection, expire_on_commit=False)
        if await session.scalar(select(Branch.id).limit(1)) is None:
            await add_demo_data(session, services)
    await engine.dispose()


async def add_demo_data(session: AsyncSession, services: Services) -> None:
    branch = await create_demo_branch(session, services.media_storage, services.get_time())
    session.add_all(build_products(branch.coordinator.branch_id))
    await add_devices(branch)
    await add_repeat_visits(branch)
    await add_cleared_fumigation(branch)
    await add_heat_treatment(branch)
    await add_active_fumigation(branch)
    for order in PENDING_ORDERS:
        await add_order(branch, order)
    await add_reported_problem(branch)
    await add_late_records(branch)
    await add_deletion_request(branch)
