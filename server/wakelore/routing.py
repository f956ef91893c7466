"""Separates the console's requests from the public API's."""

from flask import Flask, Response, request
from flask.sessions import SecureCookieSessionInterface, SessionMixin

CONSOLE_PATH = "/console"


def is_console_request() -> bool:
    return request.path.startswith(CONSOLE_PATH)


class ConsoleSessionInterface(SecureCookieSessionInterface):
    """Keeps Vary: Cookie, which stops some shared caches, off the API's responses.

    Flask would add it to all of them, because Flask-Login reads the session on every request.
    """

    def save_session(self, app: Flask, session: SessionMixin, response: Response) -> None:
        if is_console_request():
            super().save_session(app, session, response)
