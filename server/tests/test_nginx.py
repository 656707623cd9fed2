"""Runs deploy/nginx.conf in front of the app, with only its two addresses changed."""

import shutil
import socket
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread

import pytest
import urllib3
from werkzeug.serving import make_server

from fennlo_server.config import SERVER_DIRECTORY
from tests.support.factories import publish_contents
from tests.support.manifest import get_clips

pytestmark = pytest.mark.skipif(shutil.which("nginx") is None, reason="nginx is not on PATH")


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@pytest.fixture
def api_server(app):
    server = make_server("127.0.0.1", 0, app)
    Thread(target=server.serve_forever).start()
    yield server
    server.shutdown()


@pytest.fixture
def nginx_client(api_server):
    port = find_free_port()
    config = (SERVER_DIRECTORY / "deploy/nginx.conf").read_text()
    config = config.replace("listen 8080;", f"listen 127.0.0.1:{port};")
    config = config.replace(":8000;", f":{api_server.port};")
    with TemporaryDirectory() as directory:
        # When started as root, nginx runs its workers as another user.
        Path(directory).chmod(0o755)
        Path(directory, "nginx.conf").write_text(f"daemon off;\n{config}")
        command = ["nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr"]
        with subprocess.Popen(command) as process:
            # The first request waits up to 50 seconds for nginx to listen.
            retries = urllib3.Retry(connect=10, read=0, backoff_factor=0.05)
            yield urllib3.HTTPConnectionPool("127.0.0.1", port, retries=retries)
            process.terminate()


@pytest.fixture
def cached_clip_url(app, client, nginx_client):
    publish_contents(app, {"dog": b"0123456789"})
    url = get_clips(client)["dog"]["url"]
    nginx_client.request("GET", url)
    return url


def test_serves_a_cached_clip_without_the_api(api_server, nginx_client, cached_clip_url):
    api_server.shutdown()

    assert nginx_client.request("GET", cached_clip_url).data == b"0123456789"


def test_serves_a_byte_range_of_a_cached_clip(nginx_client, cached_clip_url):
    response = nginx_client.request("GET", cached_clip_url, headers={"Range": "bytes=4-"})

    assert (response.status, response.data) == (206, b"456789")


@pytest.mark.parametrize(
    ("headers", "expected_status"), [({"Range": "bytes=10-"}, 416), ({"If-Match": '"other"'}, 412)]
)
def test_reports_its_own_error_as_uncacheable_json(
    nginx_client, cached_clip_url, headers, expected_status
):
    response = nginx_client.request("GET", cached_clip_url, headers=headers)

    assert response.status == response.json()["code"] == expected_status
    assert "no-store" in response.headers["Cache-Control"]


def test_reports_a_stopped_api_as_json(api_server, nginx_client):
    api_server.shutdown()

    response = nginx_client.request("GET", "/content/manifest")

    assert (response.status, response.json()["status"]) == (503, "Service Unavailable")
