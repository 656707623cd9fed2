import gzip
import hashlib
import json

import pytest

from tests.support.factories import publish_contents
from tests.support.manifest import get_manifest


def test_is_empty_before_the_first_publish(client):
    assert get_manifest(client)["clips"] == []


def test_describes_a_published_clip(app, client):
    sha256 = hashlib.sha256(b"audio").hexdigest()

    publish_contents(app, {"dog": b"audio"})

    assert get_manifest(client)["clips"] == [
        {
            "audioKey": "dog",
            "url": f"/content/audio/dog?v={sha256}",
            "bytes": 5,
            "sha256": sha256,
            "durationMs": 900,
            "wordStartsMs": [120, 400],
        }
    ]


def test_changes_the_version_when_a_clip_changes(app, client):
    publish_contents(app, {"dog": b"old"})
    old_version = get_manifest(client)["contentVersion"]

    publish_contents(app, {"dog": b"new"})

    assert get_manifest(client)["contentVersion"] != old_version


def test_returns_to_an_earlier_version_with_its_clips(app, client):
    publish_contents(app, {"dog": b"old"})
    old_manifest = get_manifest(client)
    publish_contents(app, {"dog": b"new"})

    publish_contents(app, {"dog": b"old"})

    assert get_manifest(client) == old_manifest


def test_is_compressed_for_a_client_that_accepts_gzip(client):
    response = client.get("/content/manifest", headers={"Accept-Encoding": "gzip, br"})

    assert response.content_encoding == "gzip"
    assert json.loads(gzip.decompress(response.data)) == get_manifest(client)


@pytest.mark.parametrize("accept_encoding", ["identity", "gzip;q=0"])
def test_is_uncompressed_for_other_clients(client, accept_encoding):
    response = client.get("/content/manifest", headers={"Accept-Encoding": accept_encoding})

    assert response.content_encoding is None


def test_varies_by_encoding(client):
    assert "Accept-Encoding" in client.get("/content/manifest").vary


def test_requires_caches_to_revalidate(client):
    assert client.get("/content/manifest").headers["Cache-Control"] == "no-cache"


def test_is_not_modified_for_the_current_etag(client):
    etag = client.get("/content/manifest").headers["ETag"]

    assert client.get("/content/manifest", headers={"If-None-Match": etag}).status_code == 304


def test_is_sent_again_for_an_outdated_etag(app, client):
    etag = client.get("/content/manifest").headers["ETag"]

    publish_contents(app, {"dog": b"audio"})

    assert client.get("/content/manifest", headers={"If-None-Match": etag}).status_code == 200


def test_allows_any_origin(client):
    response = client.get("/content/manifest", headers={"Origin": "http://localhost:8081"})

    assert response.access_control_allow_origin == "*"
