import pytest
from click import ClickException

from fennlo_server.config import SERVER_DIRECTORY, load_config, parse_database_url


@pytest.mark.parametrize("scheme", ["postgresql", "postgres", "postgresql+psycopg"])
def test_uses_psycopg_for_a_postgresql_url(scheme):
    assert parse_database_url(f"{scheme}://localhost/fennlo").get_driver_name() == "psycopg"


@pytest.mark.parametrize("url", ["fennlo", "postgress://localhost/x", "postgresql://host:port/x"])
def test_rejects_an_invalid_database_url(url):
    with pytest.raises(ClickException, match="DATABASE_URL is invalid"):
        parse_database_url(url)


def test_treats_empty_variables_as_unset():
    environment = {"DATABASE_URL": "", "CATALOG_DIRECTORY": "", "CONTENT_DIRECTORY": ""}

    assert load_config(environment) == load_config({})


def test_resolves_a_relative_directory_against_the_server_directory(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)

    config = load_config({"CONTENT_DIRECTORY": "audio"})

    assert config["CONTENT_DIRECTORY"] == SERVER_DIRECTORY / "audio"
