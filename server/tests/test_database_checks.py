import socket

import flask_migrate
import pytest

from fennlo_server.app import create_app


@pytest.fixture
def connection_refused_result():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"postgresql://fennlo:hunter2@127.0.0.1:{closed_socket.getsockname()[1]}/fennlo"
        return create_app({"DATABASE_URL": url}).test_cli_runner().invoke(args=["check-database"])


def test_succeeds_for_a_reachable_database(app):
    assert app.test_cli_runner().invoke(args=["check-database"]).exit_code == 0


def test_fails_with_one_line_that_names_the_fix(connection_refused_result):
    [line] = connection_refused_result.output.splitlines()

    assert connection_refused_result.exit_code == 1
    assert "Start PostgreSQL" in line


def test_hides_the_password(connection_refused_result):
    assert "hunter2" not in connection_refused_result.output


def test_content_command_asks_for_a_pending_migration(app, run_content_command):
    with app.app_context():
        flask_migrate.downgrade(revision="base")

    assert "Run `flask db upgrade`" in run_content_command("build").output
