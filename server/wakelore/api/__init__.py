"""The public, read-only API that the app calls."""

from flask import Flask, Response, request
from flask_smorest import Api

from wakelore.api import health, packs, sounds, topics
from wakelore.routing import is_console_request


def register_api(app: Flask) -> None:
    api = Api(app)
    for module in (health, topics, packs, sounds):
        api.register_blueprint(module.blueprint)
    app.after_request(_allow_any_origin)


def _allow_any_origin(response: Response) -> Response:
    if is_console_request():
        return response
    response.headers["Access-Control-Allow-Origin"] = "*"
    response.headers["Access-Control-Expose-Headers"] = "Content-Range, ETag"
    if request.method == "OPTIONS":
        response.headers["Access-Control-Allow-Methods"] = "GET"
        response.headers["Access-Control-Allow-Headers"] = "*"
    return response
