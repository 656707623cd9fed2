from collections.abc import Mapping
from pathlib import Path

from click import ClickException
from sqlalchemy import URL, make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
INSTANCE_DIRECTORY = SERVER_DIRECTORY / "instance"
MIGRATIONS_DIRECTORY = SERVER_DIRECTORY / "migrations"

# Flask-SQLAlchemy puts a relative SQLite path in the instance directory.
DEFAULT_DATABASE_URL = "sqlite:///fennlo.sqlite3"
CONNECT_TIMEOUT_SECONDS = 5


def load_config(environment: Mapping[str, str]) -> dict[str, object]:
    """Return Flask's configuration. An empty variable in `environment` counts as unset."""
    database_url = parse_database_url(environment.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    catalog_directory = environment.get("CATALOG_DIRECTORY") or "../data/catalog"
    content_directory = environment.get("CONTENT_DIRECTORY") or "instance/content"
    return {
        "API_TITLE": "Fennlo content API",
        "API_VERSION": "1.0.0",
        "OPENAPI_VERSION": "3.1.0",
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": get_engine_options(database_url),
        "CATALOG_DIRECTORY": resolve_directory(catalog_directory),
        "CONTENT_DIRECTORY": resolve_directory(content_directory),
    }


def parse_database_url(text: str) -> URL:
    try:
        # libpq and many hosts also write the scheme as postgres://, which SQLAlchemy rejects.
        url = make_url(text.strip().replace("postgres://", "postgresql://", 1))
        url.get_dialect()
    except (ArgumentError, ValueError) as error:
        raise ClickException(
            "DATABASE_URL is invalid. Set it to postgresql://USER:PASSWORD@HOST:PORT/DATABASE, "
            "or unset it to use SQLite."
        ) from error
    return url


def get_engine_options(database_url: URL) -> dict[str, object]:
    if database_url.get_backend_name() != "postgresql":
        return {}
    return {"pool_pre_ping": True, "connect_args": {"connect_timeout": CONNECT_TIMEOUT_SECONDS}}


def resolve_directory(path: str) -> Path:
    """Resolve a relative `path` against the server directory, whatever the working directory."""
    return (SERVER_DIRECTORY / Path(path).expanduser()).resolve()
