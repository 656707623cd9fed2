import pytest

from tests.support.factories import publish_contents
from tests.support.manifest import get_clips


@pytest.fixture
def clip_url(app, client):
    publish_contents(app, {"dog": b"0123456789"})
    return get_clips(client)["dog"]["url"]


@pytest.mark.parametrize(
    ("audio_key", "media_type"), [("dog", "audio/mp4"), ("noise-white", "audio/wav")]
)
def test_serves_a_clip_with_its_media_type(app, client, audio_key, media_type):
    publish_contents(app, {audio_key: b"audio"})

    response = client.get(get_clips(client)[audio_key]["url"])

    assert (response.data, response.content_type) == (b"audio", media_type)


def test_marks_a_versioned_url_as_immutable(client, clip_url):
    assert client.get(clip_url).headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_serves_a_versioned_url_without_the_database(app_without_database, clip_url):
    assert app_without_database.test_client().get(clip_url).data == b"0123456789"


def test_serves_an_old_url_after_a_publish(app, client, clip_url):
    publish_contents(app, {"dog": b"new"})

    assert client.get(clip_url).data == b"0123456789"


def test_serves_the_current_clip_uncached_without_a_version(app, client):
    publish_contents(app, {"dog": b"old"})
    publish_contents(app, {"dog": b"new"})

    response = client.get("/content/audio/dog")

    assert (response.data, response.headers["Cache-Control"]) == (b"new", "no-store")


def test_advertises_byte_ranges(client, clip_url):
    assert client.get(clip_url).accept_ranges == "bytes"


def test_serves_a_byte_range(client, clip_url):
    response = client.get(clip_url, headers={"Range": "bytes=4-"})

    assert (response.status_code, response.data) == (206, b"456789")


def test_reports_the_length_for_an_unsatisfiable_range(client, clip_url):
    response = client.get(clip_url, headers={"Range": "bytes=10-"})

    assert (response.json["code"], response.headers["Content-Range"]) == (416, "bytes */10")


def test_is_not_modified_for_its_etag(client, clip_url):
    etag = client.get(clip_url).headers["ETag"]

    assert client.get(clip_url, headers={"If-None-Match": etag}).status_code == 304


def test_allows_any_origin(client, clip_url):
    response = client.get(clip_url, headers={"Origin": "http://localhost:8081"})

    assert response.headers.getlist("Access-Control-Allow-Origin") == ["*"]
