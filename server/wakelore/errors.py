"""Turns exceptions into responses."""

from flask import Flask, current_app, jsonify
from sqlalchemy.exc import OperationalError
from werkzeug import Response
from werkzeug.exceptions import HTTPException, ServiceUnavailable


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_unavailable_service)


def _handle_http_error(error: HTTPException) -> Response:
    response = _render_json(error)
    response.status_code = error.code or 500
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_unavailable_service(error: Exception) -> Response:
    current_app.logger.error("A backing service is unavailable: %s", error)
    return _handle_http_error(ServiceUnavailable(retry_after=5))


def _render_json(error: HTTPException) -> Response:
    body = {"code": error.code, "status": error.name, "message": error.description}
    # webargs attaches the messages of each invalid parameter as error.data.
    if messages := getattr(error, "data", {}).get("messages"):
        body |= {"message": "A request parameter is invalid.", "errors": messages}
    return jsonify(body)
