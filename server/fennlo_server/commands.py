import click
from flask.cli import with_appcontext

from fennlo_server.database_checks import require_reachable_database


@click.command("check-database")
@with_appcontext
def check_database() -> None:
    """Exit with an error if the database is unreachable."""
    require_reachable_database()
