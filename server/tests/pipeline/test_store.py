import errno
import os
import signal
import subprocess
import sys
from unittest.mock import Mock

import pytest
from click import ClickException

from fennlo_server.config import SERVER_DIRECTORY
from fennlo_server.pipeline.store import lock_content
from tests.support.factories import publish_contents
from tests.support.manifest import get_manifest

# The "commit" event fires after the rows are written and before the transaction commits.
KILLED_PUBLISH_SCRIPT = """
import signal
from sqlalchemy import Engine, event
from tests.support.factories import publish_contents
from wsgi import app

event.listen(Engine, "commit", lambda connection: signal.raise_signal(signal.SIGKILL))
publish_contents(app, {"dog": b"killed"})
"""


@pytest.fixture
def old_manifest(app, client):
    publish_contents(app, {"dog": b"old"})
    return get_manifest(client)


def run_killed_publish(environment):
    command = [sys.executable, "-c", KILLED_PUBLISH_SCRIPT]
    process = subprocess.run(command, cwd=SERVER_DIRECTORY, env=os.environ | environment)
    assert process.returncode == -signal.SIGKILL


def test_killed_publish_leaves_the_previous_version_serving(client, environment, old_manifest):
    run_killed_publish(environment)

    assert get_manifest(client) == old_manifest
    assert client.get("/content/audio/dog").data == b"old"


def test_publishes_after_a_killed_publish(app, client, environment):
    run_killed_publish(environment)

    publish_contents(app, {"dog": b"new"})

    assert client.get("/content/audio/dog").data == b"new"


def test_full_disk_leaves_the_previous_version_serving(app, client, old_manifest, monkeypatch):
    disk_full_error = OSError(errno.ENOSPC, "No space left on device")
    monkeypatch.setattr(os, "fsync", Mock(side_effect=[None, disk_full_error]))

    with pytest.raises(ClickException, match="No space left"):
        publish_contents(app, {"dog": b"new dog", "cat": b"new cat"})

    assert get_manifest(client) == old_manifest


def test_refuses_a_concurrent_publish(app):
    with app.app_context(), lock_content(), pytest.raises(ClickException, match="Another build"):
        publish_contents(app, {"dog": b"new"})


def test_names_the_variable_for_an_unwritable_directory(app, content_directory):
    content_directory.write_text("a file, not a directory")

    with pytest.raises(ClickException, match="Cannot write to CONTENT_DIRECTORY"):
        publish_contents(app, {"dog": b"new"})
