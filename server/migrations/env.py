"""Runs Alembic on the Flask app's database. Invoked by the `flask db` commands."""

from alembic import context
from flask import current_app

from fennlo_server.database_checks import require_reachable_database
from fennlo_server.models import db

options = {"target_metadata": db.metadata, **current_app.extensions["migrate"].configure_args}

if context.is_offline_mode():
    context.configure(url=db.engine.url, literal_binds=True, **options)
    with context.begin_transaction():
        context.run_migrations()
else:
    require_reachable_database()
    with db.engine.connect() as connection:
        context.configure(connection=connection, **options)
        with context.begin_transaction():
            context.run_migrations()
