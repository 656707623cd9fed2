from tests.support.factories import publish_contents
from tests.support.manifest import get_manifest


def test_reports_the_content_version(app, client):
    publish_contents(app, {"dog": b"audio"})
    content_version = get_manifest(client)["contentVersion"]

    assert client.get("/health").json == {"status": "ok", "contentVersion": content_version}


def test_is_unavailable_without_the_database(app_without_database):
    response = app_without_database.test_client().get("/health")

    assert (response.status_code, response.json["message"]) == (503, "The database is unavailable.")
