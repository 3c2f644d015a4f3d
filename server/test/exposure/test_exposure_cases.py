from datetime import datetime

import pytest

from app.exposure.rules import calculate_hold_duration_seconds, evaluate_exposure
from app.models import Reading, WorkOrder
from app.treatment_types.schemas import ExposureTarget
from test.support.shared_cases import build_model, load_shared_fixture

CASES = load_shared_fixture("exposureCases.json")


def serialize_exposure(exposure):
    if exposure is None:
        return None
    return {
        "worstPointId": exposure.worst.point.id,
        "holdDurationSeconds": exposure.worst.hold_duration_seconds,
        "longestGapSeconds": exposure.longest_gap_seconds,
        "isReached": exposure.is_reached,
    }


def parse_reading(fields):
    return {**fields, "takenAt": datetime.fromisoformat(fields["takenAt"])}


@pytest.mark.parametrize("case", CASES["holdDuration"], ids=lambda case: case["name"])
def test_hold_duration_matches_the_shared_case(case):
    readings = [build_model(Reading, parse_reading(fields)) for fields in case["readings"]]

    duration_seconds = calculate_hold_duration_seconds(readings, case["threshold"])

    assert duration_seconds == case["expectedSeconds"]


@pytest.mark.parametrize("case", CASES["workOrders"], ids=lambda case: case["name"])
def test_work_order_result_matches_the_shared_case(case):
    readings = [parse_reading(fields) for fields in case["workOrder"]["readings"]]
    work_order = build_model(WorkOrder, {**case["workOrder"], "readings": readings})
    target = ExposureTarget.model_validate(work_order.exposure_target)

    exposure = evaluate_exposure(work_order, target)

    assert serialize_exposure(exposure) == case["expected"]
