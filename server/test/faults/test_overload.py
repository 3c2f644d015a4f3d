from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError

from app.database import create_database_engine, create_session_factory
from app.limits import MAX_ANONYMOUS_BODY_BYTES

# A body of this size is authenticated while it is read, before its route runs.
LARGE_CONTENT = bytes(MAX_ANONYMOUS_BODY_BYTES + 1)


@pytest.fixture
async def exhausted_pool(app, settings, work_order, monkeypatch):
    pool_settings = {"database_pool_size": 1, "database_pool_timeout_seconds": 0.01}
    engine = create_database_engine(settings.model_copy(update=pool_settings))
    monkeypatch.setattr(app.state, "session_factory", create_session_factory(engine))
    async with engine.connect():
        yield
    await engine.dispose()


@pytest.mark.usefixtures("exhausted_pool")
async def test_edit_without_a_free_connection_returns_429(technician_client, work_order):
    response = await technician_client.patch_site_data(work_order, areaM2=5)

    assert (response.status_code, response.json()["code"]) == (429, "server_busy")


@pytest.mark.usefixtures("exhausted_pool")
async def test_upload_without_a_free_connection_returns_429(technician_client, work_order):
    response = await technician_client.upload_photo(work_order, content=LARGE_CONTENT)

    assert (response.status_code, response.json()["code"]) == (429, "server_busy")


async def test_upload_during_a_database_outage_returns_503(
    app, technician_client, work_order, monkeypatch
):
    outage = OperationalError(None, None, ConnectionRefusedError())
    monkeypatch.setattr(app.state.engine.pool, "connect", Mock(side_effect=outage))

    response = await technician_client.upload_photo(work_order, content=LARGE_CONTENT)

    assert response.status_code == 503
