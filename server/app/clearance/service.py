"""Maintains a work order's under_gas_since, its aeration times, cleared_at and cleared_by."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from app.clearance import rules
from app.context import Caller
from app.errors import ConflictError, ForbiddenError
from app.models import (
    ProductApplication,
    Reading,
    WorkOrder,
    WorkOrderStatus,
)
from app.products.schemas import Fumigant


def start_aeration(*, work_order: WorkOrder, started_at: datetime) -> None:
    if work_order.aeration_started_at:
        return
    applications = rules.list_fumigant_applications(work_order)
    if not applications:
        raise ConflictError(f"{work_order.code} has no fumigant application", code="not_under_gas")
    applied_at = max(application.applied_at for application in applications)
    if started_at < applied_at:
        raise ConflictError(
            f"Aeration at {started_at} precedes the application at {applied_at}",
            code="aeration_before_application",
        )
    work_order.aeration_started_at = started_at
    work_order.last_aerated_at = max(started_at, work_order.last_aerated_at or started_at)


def issue_clearance(caller: Caller, *, work_order: WorkOrder, issued_at: datetime) -> None:
    # A technician is the holder or, for a late field record, was the holder when issuing it.
    if caller.is_coordinator and caller.user_id != work_order.license.holder_id:
        raise ForbiddenError(
            f"The license of {work_order.code} is held by another user", code="not_license_holder"
        )
    if work_order.cleared_at:
        return
    blockers = rules.list_clearance_blockers(work_order, now=issued_at)
    if blockers:
        failed_checks = [
            {"pointId": check.point_id, "gas": check.limit.gas, "reason": check.reason}
            for check in rules.list_point_checks(work_order, now=issued_at)
            if check.reason
        ]
        raise ConflictError(
            f"The clearance of {work_order.code} is blocked by: {', '.join(blockers)}",
            code="clearance_blocked",
            details={"blockers": blockers, "checks": failed_checks},
        )
    work_order.under_gas_since = None
    work_order.cleared_at = issued_at
    work_order.cleared_by = caller.user_id


def withdraw_clearance(work_order: WorkOrder) -> None:
    """Put the work order under gas from its first fumigant application, if it has one."""
    applications = rules.list_fumigant_applications(work_order)
    work_order.under_gas_since = min((item.applied_at for item in applications), default=None)
    work_order.cleared_at = None
    work_order.cleared_by = None
    reopen_if_under_gas(work_order)


def reopen_if_under_gas(work_order: WorkOrder) -> None:
    """Return a site under gas to its technician, who can clear it only on an order in progress."""
    if work_order.under_gas_since is None:
        return
    work_order.status = WorkOrderStatus.IN_PROGRESS
    work_order.started_at = work_order.started_at or work_order.under_gas_since
    work_order.completed_at = None
    work_order.reviewed_at = None


def restart_fumigation(work_order: WorkOrder) -> None:
    """Require a new aeration and clearance after a change of the fumigant applications."""
    work_order.aeration_started_at = None
    withdraw_clearance(work_order)


def review_added_reading(*, work_order: WorkOrder, reading: Reading) -> None:
    """Withdraw the clearance for a reading above the limit, unless the clearance superseded it."""
    if work_order.cleared_at is None:
        return
    limit = rules.find_limit(reading, rules.list_gas_limits(work_order))
    if limit is None or reading.value <= limit.clearance_limit:
        return
    evidence = find_clearance_reading(work_order, reading.point_id, limit, work_order.cleared_at)
    if evidence is None or reading.taken_at >= evidence.taken_at:
        withdraw_clearance(work_order)


def review_deleted_reading(*, work_order: WorkOrder, reading: Reading) -> None:
    """Withdraw the clearance if it could not have been issued without `reading`."""
    cleared_at = work_order.cleared_at
    if cleared_at is None or reading.taken_at > cleared_at + rules.MAX_CLOCK_SKEW:
        return
    limit = rules.find_limit(reading, rules.list_gas_limits(work_order))
    if limit and not find_clearance_reading(work_order, reading.point_id, limit, cleared_at):
        withdraw_clearance(work_order)


def find_clearance_reading(
    work_order: WorkOrder, point_id: UUID, limit: Fumigant, cleared_at: datetime
) -> Reading | None:
    point_readings = [reading for reading in work_order.readings if reading.point_id == point_id]
    return select_clearance_reading(work_order, point_readings, limit, cleared_at)


def select_clearance_reading(
    work_order: WorkOrder, point_readings: Sequence[Reading], limit: Fumigant, cleared_at: datetime
) -> Reading | None:
    """Return the latest of one point's readings as of `cleared_at`, if it qualifies."""
    readings = [
        reading
        for reading in point_readings
        if reading.taken_at <= cleared_at + rules.MAX_CLOCK_SKEW
        and rules.is_comparable(reading, limit)
    ]
    if not readings:
        return None
    check = rules.evaluate_point(
        readings[0].point_id,
        limit,
        readings,
        aeration_started_at=work_order.aeration_started_at,
        now=cleared_at,
    )
    return None if check.reason else check.reading


def check_readings_deletable(*, work_order: WorkOrder, readings: Sequence[Reading]) -> None:
    limits = rules.list_gas_limits(work_order)
    has_high_reading = any(rules.is_above_limit(reading, limits) for reading in readings)
    if has_high_reading and work_order.last_aerated_at:
        raise ConflictError(
            "A reading above the clearance limit cannot be deleted once aeration has begun",
            code="locked_by_aeration",
        )


def check_application_deletable(*, work_order: WorkOrder, application: ProductApplication) -> None:
    if work_order.last_aerated_at and application.applied_at <= work_order.last_aerated_at:
        raise ConflictError(
            f"The application with id={application.id} cannot be deleted once aeration has begun",
            code="locked_by_aeration",
        )
