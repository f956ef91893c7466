import pytest

from wakelore.config import ConfigurationError, read_production_config

ENVIRONMENT = {
    "SECRET_KEY": "k" * 32,
    "PUBLIC_URL": "https://wakelore.example.com",
    "DATABASE_URL": "postgresql:///wakelore",
    "REDIS_URL": "redis://redis.example.com",
    "UPLOAD_DIRECTORY": "/var/lib/wakelore",
    "MAIL_SERVER": "smtp.example.com",
    "MAIL_SENDER": "console@example.com",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_production_refuses_to_start_without_a_setting(name: str) -> None:
    with pytest.raises(ConfigurationError, match=name):
        read_production_config({key: value for key, value in ENVIRONMENT.items() if key != name})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "secret"),
        ("PUBLIC_URL", "http://wakelore.example.com"),
        ("PUBLIC_URL", "https://"),
        ("PUBLIC_URL", "https://wakelore.example.com/console"),
        ("MAIL_SECURITY", "ssl"),
        ("MAIL_PORT", "smtp"),
    ],
)
def test_production_refuses_an_invalid_setting(name: str, value: str) -> None:
    with pytest.raises(ConfigurationError, match=name):
        read_production_config(ENVIRONMENT | {name: value})


def test_mail_is_encrypted_by_default() -> None:
    assert read_production_config(ENVIRONMENT)["MAIL_USE_TLS"] is True
