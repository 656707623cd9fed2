import os

import flask_migrate
import pytest
from dotenv import load_dotenv

from fennlo_server.app import create_app
from fennlo_server.models import db
from tests.support.factories import TEXTS, create_noise, create_speech, write_audio, write_catalog

# Reads TEST_DATABASE_URL from the same file as the `flask` command reads its variables.
load_dotenv()


@pytest.fixture(autouse=True)
def _cache_synthesis(monkeypatch):
    monkeypatch.setattr("fennlo_server.pipeline.pack.synthesize_speech", create_speech)
    monkeypatch.setattr("fennlo_server.pipeline.pack.synthesize_noise", create_noise)


@pytest.fixture
def catalog_directory(tmp_path):
    directory = tmp_path / "catalog"
    write_catalog(directory, TEXTS)
    return directory


@pytest.fixture
def content_directory(tmp_path):
    return tmp_path / "content"


@pytest.fixture
def recording_directory(tmp_path):
    """A complete set of recordings, which differ from what a build synthesizes."""
    directory = tmp_path / "recordings"
    directory.mkdir()
    for audio_key, text in TEXTS.items():
        write_audio(directory / f"{audio_key}.wav", -create_speech(text))
    return directory


@pytest.fixture
def environment(tmp_path, catalog_directory, content_directory):
    return {
        "DATABASE_URL": os.environ.get("TEST_DATABASE_URL") or f"sqlite:///{tmp_path}/test.sqlite3",
        "CATALOG_DIRECTORY": str(catalog_directory),
        "CONTENT_DIRECTORY": str(content_directory),
    }


@pytest.fixture
def app(environment):
    app = create_app(environment)
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        flask_migrate.upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def app_without_database(environment, tmp_path):
    return create_app({**environment, "DATABASE_URL": f"sqlite:///{tmp_path}/absent/test.sqlite3"})


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_content_command(app):
    def run_command(*arguments):
        runner = app.test_cli_runner()
        return runner.invoke(args=["content", *map(str, arguments)], catch_exceptions=False)

    return run_command
