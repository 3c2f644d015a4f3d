from datetime import date, timedelta

from sqlalchemy import ColumnElement, exists

from app.models import License, User

EXPIRY_WARNING_PERIOD = timedelta(days=30)


def build_expiring_condition(today: date) -> ColumnElement[bool]:
    """Match the valid licenses of active users that expire within EXPIRY_WARNING_PERIOD."""
    is_holder_active = exists().where(User.id == License.holder_id, User.is_active)
    return License.expires_at.between(today, today + EXPIRY_WARNING_PERIOD) & is_holder_active
