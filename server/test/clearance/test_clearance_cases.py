from datetime import datetime

import pytest

from app.clearance.rules import list_clearance_blockers, list_point_checks
from app.models import WorkOrder
from test.support.shared_cases import build_model, load_shared_fixture

FIXTURE = load_shared_fixture("clearanceCases.json")
NOW = datetime.fromisoformat(FIXTURE["now"])

pytestmark = pytest.mark.parametrize("case", FIXTURE["cases"], ids=lambda case: case["name"])


def build_case_work_order(case):
    fields = FIXTURE["defaultWorkOrder"] | case["workOrder"]
    readings = [FIXTURE["defaultReading"] | reading for reading in fields["readings"]]
    work_order = build_model(WorkOrder, {**fields, "readings": readings})
    if work_order.aeration_started_at:
        work_order.aeration_started_at = datetime.fromisoformat(work_order.aeration_started_at)
    for reading in work_order.readings:
        reading.taken_at = datetime.fromisoformat(reading.taken_at)
    return work_order


def test_blockers_match_the_shared_case(case):
    work_order = build_case_work_order(case)

    assert list_clearance_blockers(work_order, now=NOW) == case["expectedBlockers"]


def test_point_checks_match_the_shared_case(case):
    checks = list_point_checks(build_case_work_order(case), now=NOW)

    assert [
        {
            "pointId": check.point_id,
            "gas": check.limit.gas,
            "readingId": check.reading and check.reading.id,
            "reason": check.reason,
        }
        for check in checks
    ] == case["expectedChecks"]
