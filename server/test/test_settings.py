import pytest
from pydantic import ValidationError
from uvicorn.config import STARTUP_FAILURE

from app.main import create_production_app
from app.settings import AdapterSettings

SHORT_SECRET_KEY = "s3cr3t-of-only-31-characters-xx"


@pytest.fixture(autouse=True)
def environment(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///unused")
    monkeypatch.delenv("SECRET_KEY", raising=False)


def test_server_refuses_a_missing_secret_key(capsys):
    with pytest.raises(SystemExit) as exit_info:
        create_production_app()

    assert exit_info.value.code == STARTUP_FAILURE
    assert "secret_key" in capsys.readouterr().err


def test_server_refuses_a_short_secret_key_without_printing_it(monkeypatch, capsys):
    monkeypatch.setenv("SECRET_KEY", SHORT_SECRET_KEY)

    with pytest.raises(SystemExit):
        create_production_app()

    output = capsys.readouterr().err
    assert "at least 32" in output
    assert SHORT_SECRET_KEY not in output


def test_server_refuses_a_mail_sender_without_an_address(tmp_path):
    with pytest.raises(ValidationError, match="mail_sender"):
        AdapterSettings(
            media_directory=tmp_path, redis_url="unused", smtp_host="unused", mail_sender="Pestmark"
        )
