"""The content console: server-rendered pages under /console."""

from datetime import UTC, datetime

from flask import Blueprint, Flask, Response, flash, redirect, request, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user
from flask_uploads import configure_uploads
from werkzeug.routing import BaseConverter

from wakelore.accounts.credentials import find_signed_in_account
from wakelore.console import accounts, auth, events, imports, sounds, topics, versions
from wakelore.enums import Difficulty
from wakelore.extensions import csrf, lesson_uploads, limiter, login_manager, mail, socketio
from wakelore.languages import LESSON_LANGUAGES, SUBJECT_LANGUAGES
from wakelore.publishing.lesson import SLUG_PATTERN
from wakelore.routing import CONSOLE_PATH, ConsoleSessionInterface

PUBLIC_ENDPOINTS = {
    "console.static",
    "console.auth.sign_in",
    "console.auth.request_reset",
    "console.auth.choose_password",
}

blueprint = Blueprint(
    "console",
    __name__,
    url_prefix=CONSOLE_PATH,
    template_folder="templates",
    static_folder="static",
)
for module in (auth, accounts, topics, versions, imports, sounds):
    blueprint.register_blueprint(module.blueprint)


class SlugConverter(BaseConverter):
    regex = SLUG_PATTERN.replace("(", "(?:")


def register_console(app: Flask) -> None:
    app.session_interface = ConsoleSessionInterface()
    csrf.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    configure_uploads(app, lesson_uploads)
    login_manager.init_app(app)
    login_manager.user_loader(find_signed_in_account)
    login_manager.login_view = "console.auth.sign_in"
    login_manager.login_message = None
    # Long polling needs sticky sessions across processes, so WebSocket is the only transport.
    socketio.init_app(  # type: ignore[call-arg]
        app,
        path="console/socket.io",
        async_mode="threading",
        transports=["websocket"],
        message_queue=app.config["REDIS_URL"],
    )
    socketio.on_namespace(events.ImportNamespace("/"))
    app.url_map.converters["slug"] = SlugConverter
    app.jinja_env.globals.update(
        LESSON_LANGUAGES=LESSON_LANGUAGES, SUBJECT_LANGUAGES=SUBJECT_LANGUAGES, LEVELS=Difficulty
    )
    app.register_blueprint(blueprint)


@blueprint.before_request
def require_sign_in() -> ResponseReturnValue | None:
    """Protect every console route by default."""
    if request.endpoint in PUBLIC_ENDPOINTS or current_user.is_authenticated:
        return None
    if request.method == "POST":
        # No next parameter: the redirect after sign-in is a GET, which a form's route may reject.
        flash("You are signed out. Sign in to continue.", "error")
        return redirect(url_for("console.auth.sign_in"))
    response: Response = login_manager.unauthorized()
    return response


@blueprint.after_request
def add_security_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = (
        "default-src 'self'; base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    )
    response.headers["Referrer-Policy"] = "same-origin"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response


@blueprint.app_template_filter()
def format_time(value: datetime) -> str:
    utc_value = value.astimezone(UTC)
    return f"{utc_value.day} {utc_value:%b %Y, %H:%M} UTC"


@blueprint.app_template_filter()
def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"
