import pytest

UNKNOWN_SHA256 = "0" * 64


@pytest.mark.parametrize(
    ("url", "code", "message"),
    [
        ("/absent", 404, "not found"),
        ("/content/audio/absent", 404, "No clip has audioKey absent"),
        (f"/content/audio/dog?v={UNKNOWN_SHA256}", 404, UNKNOWN_SHA256),
        ("/content/audio/Dog", 400, "audioKey must match"),
        ("/content/audio/dog%00", 400, "audioKey must match"),
        ("/content/audio/dog?v=", 400, "v must match"),
        ("/content/audio/dog?v=../dog", 400, "v must match"),
    ],
)
def test_describes_a_bad_request_in_json(client, url, code, message):
    response = client.get(url)

    assert response.status_code == response.json["code"] == code
    assert message in response.json["message"]


def test_forbids_caching_an_error(client):
    assert client.get(f"/content/audio/dog?v={UNKNOWN_SHA256}").cache_control.no_store


def test_rejects_a_write_and_lists_the_allowed_methods(client):
    response = client.post("/content/manifest")

    assert (response.json["code"], set(response.allow)) == (405, {"GET", "HEAD", "OPTIONS"})


def test_reports_an_unexpected_exception_without_its_details(app, client):
    @app.get("/failure")
    def raise_error():
        raise RuntimeError("private detail")

    response = client.get("/failure")

    assert response.json["code"] == 500
    assert "private detail" not in response.text
