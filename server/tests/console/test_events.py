import uuid

from flask import Flask
from flask_socketio import SocketIOTestClient

from tests.builders import build_csv, build_rows
from tests.console.console_client import ConsoleClient
from wakelore.accounts.credentials import deactivate_account
from wakelore.extensions import db, socketio
from wakelore.models import Account


def connect_socket(app: Flask, client: ConsoleClient) -> SocketIOTestClient:
    cookie = client.http.get_cookie("wakelore_console", path="/console")
    headers = {"Cookie": f"{cookie.key}={cookie.value}"} if cookie else {}
    return socketio.test_client(app, headers=headers)


def test_socket_refuses_an_anonymous_user(app: Flask, visitor: ConsoleClient) -> None:
    assert not connect_socket(app, visitor).is_connected()


def test_watch_acknowledges_with_the_current_status(app: Flask, editor: ConsoleClient) -> None:
    import_id = editor.upload_lessons(build_csv(build_rows())).request.path.split("/")[-1]
    status = connect_socket(app, editor).emit("watch", import_id, callback=True)
    assert status == {"state": "ready", "checkedRowCount": 3, "rowCount": 3}


def test_watch_ignores_a_malformed_id(app: Flask, editor: ConsoleClient) -> None:
    assert not connect_socket(app, editor).emit("watch", {"id": 1}, callback=True)


def test_watch_disconnects_a_deactivated_account(app: Flask, editor: ConsoleClient) -> None:
    socket = connect_socket(app, editor)
    with app.app_context():
        deactivate_account(db.session.query(Account).one())
        db.session.commit()
    socket.emit("watch", str(uuid.uuid4()))
    assert not socket.is_connected()
