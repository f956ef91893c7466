"""Builds the Flask configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

from wakelore.routing import CONSOLE_PATH

REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "REDIS_URL",
    "UPLOAD_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_SENDER",
)
MIN_SECRET_KEY_LENGTH = 32
DEFAULT_UPLOAD_DIRECTORY = Path(__file__).parents[1] / "instance" / "uploads"

Config = dict[str, Any]


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def read_production_config(environment: Mapping[str, str]) -> Config:
    if missing := [name for name in REQUIRED_VARIABLES if not environment.get(name)]:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing)}")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigurationError(f"SECRET_KEY must have {MIN_SECRET_KEY_LENGTH} characters or more")
    _validate_public_url(environment["PUBLIC_URL"])
    return read_config(environment)


def read_config(environment: Mapping[str, str]) -> Config:
    public_url = environment.get("PUBLIC_URL", "").rstrip("/")
    redis_url = environment.get("REDIS_URL") or None
    upload_directory = Path(environment.get("UPLOAD_DIRECTORY", DEFAULT_UPLOAD_DIRECTORY)).resolve()
    return {
        "SECRET_KEY": environment.get("SECRET_KEY"),
        "PUBLIC_URL": public_url,
        "REDIS_URL": redis_url,
        "SQLALCHEMY_DATABASE_URI": environment.get("DATABASE_URL", "postgresql:///wakelore"),
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_pre_ping": True,
            "connect_args": {"connect_timeout": 5},
        },
        "SOUND_DIRECTORY": upload_directory / "sounds",
        "UPLOADED_LESSONS_DEST": str(upload_directory / "lessons"),
        # The largest upload, a 6 MB sound, plus the rest of its form.
        "MAX_CONTENT_LENGTH": 6_100_000,
        "SESSION_COOKIE_NAME": "wakelore_console",
        "SESSION_COOKIE_PATH": CONSOLE_PATH,
        "SESSION_COOKIE_SAMESITE": "Lax",
        "SESSION_COOKIE_SECURE": not public_url.startswith("http://"),
        "PERMANENT_SESSION_LIFETIME": timedelta(hours=12),
        # A CSRF token lasts as long as its session, so a long review does not expire a form.
        "WTF_CSRF_TIME_LIMIT": None,
        "RATELIMIT_STORAGE_URI": redis_url or "memory://",
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "CELERY": {
            "broker_url": redis_url or "memory://",
            "task_always_eager": redis_url is None,
            "task_ignore_result": True,
            "task_soft_time_limit": 120,
            "worker_prefetch_multiplier": 1,
        },
        "API_TITLE": "Wakelore API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.1.0",
        **_read_mail_config(environment),
    }


def _validate_public_url(public_url: str) -> None:
    url = urlsplit(public_url)
    schemes = ("https", "http") if url.hostname in ("localhost", "127.0.0.1") else ("https",)
    if url.scheme not in schemes or not url.hostname or url.path not in ("", "/"):
        raise ConfigurationError(
            f"PUBLIC_URL must be https://HOST, with no path, got {public_url!r}"
        )


def _read_mail_config(environment: Mapping[str, str]) -> Config:
    security = environment.get("MAIL_SECURITY", "starttls")
    if security not in ("starttls", "tls", "none"):
        raise ConfigurationError(f"MAIL_SECURITY must be starttls, tls or none, got {security!r}")
    port = environment.get("MAIL_PORT", "587")
    if not port.isdecimal():
        raise ConfigurationError(f"MAIL_PORT must be an integer, got {port!r}")
    return {
        "MAIL_SERVER": environment.get("MAIL_SERVER"),
        "MAIL_PORT": int(port),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_DEFAULT_SENDER": environment.get("MAIL_SENDER"),
    }
