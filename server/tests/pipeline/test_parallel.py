import sys

from fennlo_server.pipeline.parallel import MIN_PARALLEL_INPUT_COUNT, map_in_parallel


def test_keeps_the_order_of_inputs_across_processes():
    inputs = range(MIN_PARALLEL_INPUT_COUNT)

    assert map_in_parallel(str, inputs, "Formatting") == [str(number) for number in inputs]


def test_draws_a_progress_bar_on_a_terminal(capsys, monkeypatch):
    monkeypatch.setattr(sys.stderr, "isatty", lambda: True)

    map_in_parallel(str, [1], "Formatting")

    assert "Formatting: 100%" in capsys.readouterr().err


def test_writes_no_progress_to_a_log(capsys):
    map_in_parallel(str, [1], "Formatting")

    assert capsys.readouterr().err == ""
