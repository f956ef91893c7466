"""Turns exceptions into responses: a page under /console, and JSON everywhere else."""

import kombu.exceptions
import sqlalchemy.exc
from flask import Flask, current_app, jsonify, make_response
from werkzeug import Response
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from wakelore.routing import is_console_request

# The heading and the explanation of the console's error page, by status code.
CONSOLE_MESSAGES = {
    400: ("This form has expired", "Go back, reload the page and send it again."),
    404: ("Page not found", "Check the address, or start again from the topics."),
    413: ("The file is too large", "A lesson file can have up to 5 MB, and a sound up to 6 MB."),
    429: ("Too many attempts", "For safety this form is paused for a while. Try again later."),
    500: ("Something went wrong", "The error is logged. Go back and try again."),
    503: ("The console is unavailable", "A service that it needs is down. Try again in a moment."),
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(sqlalchemy.exc.OperationalError, _handle_unavailable_service)
    app.register_error_handler(kombu.exceptions.OperationalError, _handle_unavailable_service)


def _handle_http_error(error: HTTPException) -> Response:
    response = _render_page(error) if is_console_request() else _render_json(error)
    response.status_code = error.code or 500
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def _handle_unavailable_service(error: Exception) -> Response:
    current_app.logger.error("A backing service is unavailable: %s", error)
    return _handle_http_error(ServiceUnavailable(retry_after=5))


def _render_page(error: HTTPException) -> Response:
    heading, explanation = CONSOLE_MESSAGES.get(error.code or 500, (error.name, error.description))
    # render_template would run Flask-Login's context processor, which queries the database.
    template = current_app.jinja_env.get_template("error.html")
    return make_response(template.render(heading=heading, explanation=explanation))


def _render_json(error: HTTPException) -> Response:
    body = {"code": error.code, "status": error.name, "message": error.description}
    # webargs attaches the messages of each invalid parameter as error.data.
    if messages := getattr(error, "data", {}).get("messages"):
        body |= {"message": "A request parameter is invalid.", "errors": messages}
    return jsonify(body)
