import uuid
from collections.abc import Iterator

from flask import Flask

from tests.console.console_client import ConsoleClient

ANONYMOUS_RULES = {
    "/console/sign-in",
    "/console/forgot-password",
    "/console/choose-password/<token>",
    "/console/static/<path:filename>",
}
PATH_VALUES = {
    "account_id": 1,
    "import_id": uuid.UUID(int=0),
    "language": "en",
    "sound_id": "rain",
    "topic_id": "spanish",
    "version": 1,
}


def list_protected_paths(app: Flask, method: str) -> Iterator[str]:
    for rule in app.url_map.iter_rules():
        is_protected = rule.rule.startswith("/console") and rule.rule not in ANONYMOUS_RULES
        if is_protected and method in (rule.methods or ()):
            values = {name: PATH_VALUES[name] for name in rule.arguments}
            yield app.url_map.bind("").build(rule.endpoint, values)


def test_every_page_refuses_an_anonymous_user(app: Flask, visitor: ConsoleClient) -> None:
    final_paths = {visitor.get(path).request.path for path in list_protected_paths(app, "GET")}
    assert final_paths == {"/console/sign-in"}


def test_every_form_refuses_an_anonymous_user(app: Flask, visitor: ConsoleClient) -> None:
    responses = [visitor.post(path) for path in list_protected_paths(app, "POST")]
    assert {"You are signed out" in response.text for response in responses} == {True}


def test_every_form_refuses_a_missing_csrf_token(app: Flask, editor: ConsoleClient) -> None:
    paths = [*list_protected_paths(app, "POST"), "/console/sign-in", "/console/forgot-password"]
    assert {editor.http.post(path).status_code for path in paths} == {400}


def test_session_cookie_is_secure(editor: ConsoleClient) -> None:
    cookie = editor.http.get_cookie("wakelore_console", path="/console")
    assert cookie is not None
    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_pages_load_only_their_own_resources(visitor: ConsoleClient) -> None:
    assert visitor.get("/console/sign-in").content_security_policy.default_src == "'self'"


def test_console_error_is_a_page(editor: ConsoleClient) -> None:
    response = editor.get("/console/topics/latin")
    assert (response.status_code, response.mimetype) == (404, "text/html")
