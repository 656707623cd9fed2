from flask import Response, current_app, jsonify
from flask_smorest import Api
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException, ServiceUnavailable

from fennlo_server.schemas import ErrorSchema


class JsonErrorApi(Api):
    """Keeps the message and the Allow and Content-Range headers, which the base class drops."""

    ERROR_SCHEMA = ErrorSchema

    def handle_http_exception(self, error: HTTPException) -> Response:
        return create_error_response(error)


def handle_database_error(error: OperationalError) -> Response:
    current_app.logger.error("Database query failed: %s", error.orig)
    return create_error_response(ServiceUnavailable("The database is unavailable."))


def create_error_response(error: HTTPException) -> Response:
    response = jsonify(code=error.code, status=error.name, message=error.description)
    response.status_code = error.code or 500
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    response.cache_control.no_store = True
    return response
