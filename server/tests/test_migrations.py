import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from fennlo_server.models import db
from fennlo_server.pipeline.store import load_clips


def test_upgrade_creates_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []


def test_downgrade_removes_every_table(app):
    with app.app_context():
        flask_migrate.downgrade(revision="base")

        assert inspect(db.engine).get_table_names() == ["alembic_version"]


def test_a_downgrade_and_upgrade_keep_recordings_distinct_from_synthesized_clips(
    app, run_content_command, recording_directory
):
    run_content_command("publish", recording_directory)
    run_content_command("build")

    with app.app_context():
        flask_migrate.downgrade(revision="0001")
        flask_migrate.upgrade()

        recorded_keys = {key for key, clip in load_clips().items() if clip.is_recording}
        assert recorded_keys == {"touch-dog", "touch-banana"}
