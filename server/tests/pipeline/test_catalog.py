import pytest
from click import ClickException

from fennlo_server.pipeline.catalog import load_directions
from tests.support.factories import TEXTS, create_direction, write_catalog


def test_has_one_word_for_each_space_separated_token():
    assert create_direction(text="If not, stop. Go!").words == ["if", "not", "stop", "go"]


def test_lists_a_shared_audio_key_once(catalog_directory):
    write_catalog(catalog_directory, TEXTS, "temporal.json")

    assert [item.audio_key for item in load_directions(catalog_directory)] == list(TEXTS)


def test_skips_dot_files(catalog_directory):
    (catalog_directory / "._basic.json").write_bytes(b"\x00\x05\x16\x07")

    assert len(load_directions(catalog_directory)) == len(TEXTS)


@pytest.mark.parametrize(
    ("texts", "message"),
    [
        ({"touch-dog": "Touch the cat."}, "touch-dog has two texts"),
        ({"../cat": "Touch the cat."}, "must match"),
        ({"noise-cat": "Touch the cat."}, "noise loop"),
        ({"cat": "Touch  the cat."}, "single-spaced"),
    ],
)
def test_rejects_an_invalid_exercise(catalog_directory, texts, message):
    write_catalog(catalog_directory, texts, "temporal.json")

    with pytest.raises(ClickException, match=message):
        load_directions(catalog_directory)


def test_names_a_malformed_file(catalog_directory):
    (catalog_directory / "temporal.json").write_text("{")

    with pytest.raises(ClickException, match=r"temporal\.json is not a valid catalog"):
        load_directions(catalog_directory)


def test_names_the_variable_for_a_missing_directory(tmp_path):
    with pytest.raises(ClickException, match="CATALOG_DIRECTORY"):
        load_directions(tmp_path / "absent")
