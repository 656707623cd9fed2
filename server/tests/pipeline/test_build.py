import hashlib
from unittest.mock import Mock

import pytest

from fennlo_server.pipeline import build
from fennlo_server.pipeline.flite import load_lexicon
from tests.support.factories import TEXTS, create_speech, write_catalog
from tests.support.manifest import get_clips

NOISE_KEYS = {"noise-classroom", "noise-cafeteria", "noise-white", "noise-traffic"}


@pytest.fixture
def recorded_clip(run_content_command, recording_directory, client):
    run_content_command("publish", recording_directory)
    return get_clips(client)["touch-dog"]


def test_publishes_every_direction_and_loop_with_its_word_starts(run_content_command, client):
    run_content_command("build")

    word_counts = {key: len(clip["wordStartsMs"]) for key, clip in get_clips(client).items()}
    assert word_counts == {"touch-dog": 3, "touch-banana": 4} | dict.fromkeys(NOISE_KEYS, 0)


def test_second_build_needs_no_flite(run_content_command, monkeypatch):
    run_content_command("build")
    monkeypatch.setenv("PATH", "")

    result = run_content_command("build")

    assert result.exit_code == 0
    assert "0 of 6 clips changed" in result.output


def test_fails_with_one_line_without_flite(run_content_command, monkeypatch):
    monkeypatch.setenv("PATH", "")

    result = run_content_command("build")

    [line] = result.output.splitlines()
    assert result.exit_code == 1
    assert "apt install flite" in line


def test_builds_only_a_new_direction(run_content_command, catalog_directory):
    run_content_command("build")
    write_catalog(catalog_directory, {**TEXTS, "touch-cup": "Touch the cup."})

    assert "1 of 7 clips changed" in run_content_command("build").output


def test_unlists_a_direction_that_left_the_catalog(run_content_command, catalog_directory, client):
    run_content_command("build")
    write_catalog(catalog_directory, {"touch-dog": TEXTS["touch-dog"]})

    run_content_command("build")

    assert set(get_clips(client)) == {"touch-dog", *NOISE_KEYS}


def test_rebuilds_a_corrupt_file(run_content_command, content_directory, client):
    run_content_command("build")
    clip = get_clips(client)["touch-dog"]
    (content_directory / f"{clip['sha256']}.m4a").write_bytes(b"corrupt")

    run_content_command("build")

    assert hashlib.sha256(client.get(clip["url"]).data).hexdigest() == clip["sha256"]


def test_rebuilds_clips_of_an_older_synthesis_version(run_content_command, monkeypatch):
    run_content_command("build")
    monkeypatch.setattr("fennlo_server.pipeline.codec.AAC_BIT_RATE", 24_000)
    monkeypatch.setattr(build, "SYNTHESIS_VERSION", build.SYNTHESIS_VERSION + 1)

    assert "2 of 6 clips changed" in run_content_command("build").output


def test_rebuilds_only_the_clips_of_a_changed_pronunciation(run_content_command, monkeypatch):
    run_content_command("build")
    synthesize_speech = Mock(wraps=create_speech)
    monkeypatch.setattr("fennlo_server.pipeline.pack.synthesize_speech", synthesize_speech)
    monkeypatch.setitem(load_lexicon(), "dog", "d aa1 g")

    run_content_command("build")

    synthesize_speech.assert_called_once_with("Touch the dog.")


def test_keeps_a_recording(run_content_command, recorded_clip, client):
    run_content_command("build")

    assert get_clips(client)["touch-dog"] == recorded_clip


def test_restores_the_recording_of_a_direction_that_returns(
    run_content_command, recorded_clip, catalog_directory, client
):
    write_catalog(catalog_directory, {"touch-banana": TEXTS["touch-banana"]})
    run_content_command("build")
    write_catalog(catalog_directory, TEXTS)

    run_content_command("build")

    assert get_clips(client)["touch-dog"] == recorded_clip


def test_refuses_to_replace_a_recording_whose_file_is_missing(
    run_content_command, recorded_clip, content_directory
):
    (content_directory / f"{recorded_clip['sha256']}.m4a").unlink()

    result = run_content_command("build")

    assert result.exit_code == 1
    assert "the recording of touch-dog, is missing" in result.output


def test_synthesizes_files_that_can_be_published(run_content_command, tmp_path):
    run_content_command("synthesize", tmp_path / "output")

    assert "6 of 6 clips changed" in run_content_command("publish", tmp_path / "output").output


def test_synthesize_keeps_an_existing_file(run_content_command, recording_directory):
    path = recording_directory / "touch-dog.wav"
    content = path.read_bytes()

    run_content_command("synthesize", recording_directory)

    assert path.read_bytes() == content
