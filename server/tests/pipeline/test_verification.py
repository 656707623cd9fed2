from fennlo_server.models import Clip, db
from fennlo_server.pipeline.language_model import create_unigram_model


def test_reports_the_figures_of_a_built_pack(run_content_command):
    run_content_command("build")

    output = run_content_command("verify").output

    assert "PASS Loudness" in output
    assert "PASS Keyword accuracy: 100.00%, 3 of 3" in output


def test_fails_and_names_the_confused_word_for_the_wrong_audio(app, run_content_command):
    run_content_command("build")
    with app.app_context():
        db.session.get(Clip, "touch-dog").sha256 = db.session.get(Clip, "touch-banana").sha256
        db.session.commit()

    result = run_content_command("verify")

    assert result.exit_code == 1
    assert 'dog: missed 1 of 1, recognized as "big banana"' in result.output


def test_asks_for_a_build_when_clips_are_missing(run_content_command):
    assert "6 of 6 clips are missing" in run_content_command("verify").output


def test_language_model_is_independent_of_word_order_and_sentence():
    first_model = create_unigram_model([["red", "cup"], ["blue", "hat"]])

    assert create_unigram_model([["hat", "red"], ["cup", "blue"]]) == first_model
