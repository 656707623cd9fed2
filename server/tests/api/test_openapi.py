import json
from threading import Thread

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from werkzeug.serving import make_server

from fennlo_server.config import SERVER_DIRECTORY
from tests.support.factories import publish_contents

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"
schema = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture
def base_url(app):
    """Serves over HTTP, since Schemathesis's WSGI transport does not decompress a response."""
    publish_contents(app, {"dog": b"speech", "noise-white": b"loop"})
    server = make_server("127.0.0.1", 0, app)
    Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01}).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@schema.parametrize()
@settings(max_examples=30, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck))
def test_generated_requests_match_the_openapi_file(base_url, case):
    case.call_and_validate(base_url=base_url)


@pytest.mark.parametrize("audio_key", ["dog", "noise-white"])
@pytest.mark.parametrize(("headers", "status_code"), [({}, 200), ({"Range": "bytes=1-"}, 206)])
def test_published_clip_matches_the_openapi_file(base_url, audio_key, headers, status_code):
    operation = schema["/content/audio/{audioKey}"]["GET"]

    case = operation.Case(path_parameters={"audioKey": audio_key}, headers=headers)

    assert case.call_and_validate(base_url=base_url).status_code == status_code


def test_openapi_file_is_current(app):
    output = app.test_cli_runner().invoke(args=["openapi", "print"]).output

    assert json.loads(output) == json.loads(OPENAPI_PATH.read_text())
