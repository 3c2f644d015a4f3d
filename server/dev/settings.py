from pathlib import Path

from pydantic import SecretStr

from app.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


class DevSettings(Settings):
    database_url: str = "postgresql:///pestmark_dev"
    secret_key: SecretStr = SecretStr("pestmark-dev-only-secret-key-0123456789")
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    media_directory: Path = SERVER_DIRECTORY / ".media"
