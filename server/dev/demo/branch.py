"""The demo branch's people and licenses, and a way to make edits as one of those people."""

import json
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from app.adapters.media_storage import MediaStorage
from app.auth.passwords import hash_password
from app.branches.schemas import BranchCreate
from app.branches.service import create_branch
from app.context import Caller, RequestContext
from app.models import Credential, TreatmentType, User
from app.mutations.base import BranchMutation, OrderMutation
from app.mutations.executor import (
    commit_single_mutation,
)
from app.sync.mutation_types import mutation_adapter
from app.users.schemas import UserInvite
from app.users.service import create_user
from dev.settings import SERVER_DIRECTORY

ACCOUNTS = json.loads((SERVER_DIRECTORY.parent / "dev" / "accounts.json").read_text("utf-8"))
TIME_ZONE = ZoneInfo("Europe/London")


@dataclass
class DemoBranch:
    """Edits go through the real mutations, so the demo data obeys every rule and has a history."""

    session: AsyncSession
    media_storage: MediaStorage
    now: datetime
    coordinator: User
    technician: User
    colleague: User
    treatment_type_ids: dict[str, UUID]
    # License number to license id and holder.
    licenses: dict[str, tuple[UUID, User]] = field(default_factory=dict)
    # Set for edits that are meant to become late field records.
    expected_error_code: str | None = None

    def get_local_time(self, day_offset: int, clock_time: str) -> datetime:
        day = self.now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
        return datetime.combine(day, time.fromisoformat(clock_time), TIME_ZONE)

    def build_context(self, user: User, now: datetime) -> RequestContext:
        caller = Caller(user.id, user.branch_id, uuid4(), user.role, TIME_ZONE)
        return RequestContext(self.session, caller, now)

    async def push_edit(self, user: User, edited_at: datetime, type: str, **fields: object) -> None:
        entry = {"mutation_id": uuid4(), "type": type, "edited_at": edited_at, **fields}
        await self.commit_mutation(user, mutation_adapter.validate_python(entry))

    async def commit_mutation(self, user: User, mutation: BranchMutation | OrderMutation) -> None:
        context = self.build_context(user, mutation.get_effective_time(self.now))
        result = await commit_single_mutation(context, mutation)
        if result.error and result.error.code != self.expected_error_code:
            raise RuntimeError(f"Demo {mutation.type} was rejected: {result.error.message}")

    async def add_license(self, holder: User, type: str, number: str, valid_days: int) -> None:
        license_id = uuid4()
        payload: dict[str, Any] = {
            "id": license_id,
            "holder_id": holder.id,
            "type": type,
            "number": number,
            "expires_at": self.get_local_time(valid_days, "12:00").date(),
        }
        await self.push_edit(self.coordinator, self.now, "license.create", payload=payload)
        self.licenses[number] = (license_id, holder)


async def create_demo_branch(
    session: AsyncSession, media_storage: MediaStorage, now: datetime
) -> DemoBranch:
    coordinator, technician, colleague, *_ = await create_accounts(session, now)
    treatment_types = await session.scalars(select(TreatmentType))
    type_ids = {treatment_type.name: treatment_type.id for treatment_type in treatment_types}
    technician.last_synced_at = colleague.last_synced_at = now
    branch = DemoBranch(session, media_storage, now, coordinator, technician, colleague, type_ids)

    await branch.add_license(technician, "Fumigation", "FUM-20418", valid_days=631)
    await branch.add_license(technician, "Structural", "STR-7731", valid_days=21)
    await branch.add_license(technician, "Rodenticide", "ROD-1180", valid_days=-1)
    await branch.add_license(colleague, "Fumigation", "FUM-19277", valid_days=410)
    await branch.add_license(colleague, "Structural", "STR-8054", valid_days=250)
    return branch


async def create_accounts(session: AsyncSession, now: datetime) -> list[User]:
    """Create the branch and the users of accounts.json, whose first entry is the coordinator."""
    first_account, *other_accounts = ACCOUNTS
    body = BranchCreate(
        name="Riverside branch",
        time_zone=TIME_ZONE.key,
        coordinator_email=first_account["email"],
        coordinator_name=first_account["displayName"],
    )
    branch = await create_branch(session, body=body, now=now)
    users = list(await session.scalars(select(User)))
    for account in other_accounts:
        invite = UserInvite(
            email=account["email"], display_name=account["displayName"], role=account["role"]
        )
        users.append(await create_user(session, branch_id=branch.id, body=invite, now=now))
    for user, account in zip(users, ACCOUNTS, strict=True):
        credential = await session.get_one(Credential, user.auth_id)
        credential.password_hash = await hash_password(account["password"])
    return users
