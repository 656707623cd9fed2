"""Checks that turn a database problem into one line that names the fix."""

from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from click import ClickException
from sqlalchemy.exc import DBAPIError

from fennlo_server.config import MIGRATIONS_DIRECTORY
from fennlo_server.models import db


def require_reachable_database() -> None:
    try:
        db.engine.connect().close()
    except DBAPIError as error:
        # The query string can hold a password too.
        url = db.engine.url.set(query={}).render_as_string(hide_password=True)
        reason = str(error.orig).splitlines()[0]
        raise ClickException(
            f"Cannot connect to {url}. Start PostgreSQL and create the database, correct "
            f"DATABASE_URL, or unset it to use SQLite ({reason})."
        ) from error


def require_migrated_database() -> None:
    require_reachable_database()
    with db.engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    expected_revision = ScriptDirectory(MIGRATIONS_DIRECTORY).get_current_head()
    if revision != expected_revision:
        raise ClickException(
            f"The database is at revision {revision}, expected {expected_revision}. "
            "Run `flask db upgrade`."
        )
