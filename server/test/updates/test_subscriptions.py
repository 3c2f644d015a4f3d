from dataclasses import replace
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest

from app.context import Caller
from app.models import UserRole
from app.updates.notifications import ChangeNotification
from app.updates.subscriptions import SubscriptionRegistry

TECHNICIAN = Caller(uuid4(), uuid4(), uuid4(), UserRole.TECHNICIAN, ZoneInfo("UTC"))
COORDINATOR = replace(TECHNICIAN, user_id=uuid4(), role=UserRole.COORDINATOR)


@pytest.mark.parametrize(
    ("caller", "fields", "is_signaled"),
    [
        pytest.param(TECHNICIAN, {"technician_ids": {TECHNICIAN.user_id}}, True, id="assignee"),
        pytest.param(TECHNICIAN, {"technician_ids": {uuid4()}}, False, id="other technician"),
        pytest.param(COORDINATOR, {"technician_ids": set()}, True, id="coordinator"),
        pytest.param(TECHNICIAN, {"technician_ids": None}, True, id="whole branch"),
        pytest.param(COORDINATOR, {"branch_id": uuid4()}, False, id="other branch"),
        pytest.param(
            TECHNICIAN, {"source_auth_session_id": TECHNICIAN.auth_session_id}, False, id="source"
        ),
    ],
)
def test_change_signals_only_the_users_concerned(caller, fields, is_signaled):
    defaults = {
        "branch_id": caller.branch_id,
        "technician_ids": None,
        "source_auth_session_id": None,
    }
    registry = SubscriptionRegistry()

    with registry.open_subscription(caller) as event:
        registry.signal_change(ChangeNotification(**defaults | fields))

    assert event.is_set() == is_signaled
