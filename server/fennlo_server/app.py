import os
from collections.abc import Mapping

from flask import Flask
from flask_cors import CORS
from flask_migrate import Migrate
from sqlalchemy.exc import OperationalError

from fennlo_server.api import audio, health, manifest
from fennlo_server.api.errors import JsonErrorApi, handle_database_error
from fennlo_server.commands import check_database, content_commands
from fennlo_server.config import INSTANCE_DIRECTORY, MIGRATIONS_DIRECTORY, load_config
from fennlo_server.models import db


def create_app(environment: Mapping[str, str] = os.environ) -> Flask:
    app = Flask(__name__, instance_path=str(INSTANCE_DIRECTORY), static_folder=None)
    app.config.update(load_config(environment))

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    # The content is public. A wildcard lets a shared cache keep one response for all origins.
    CORS(app, send_wildcard=True, methods=["GET", "HEAD"], expose_headers=["ETag"])

    api = JsonErrorApi(app)
    api.register_blueprint(manifest.blueprint)
    api.register_blueprint(audio.blueprint)
    api.register_blueprint(health.blueprint)
    app.register_error_handler(OperationalError, handle_database_error)

    app.cli.add_command(check_database)
    app.cli.add_command(content_commands)
    return app
