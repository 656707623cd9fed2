import subprocess
import sys

from fennlo_server.config import SERVER_DIRECTORY

PIPELINE_PACKAGES = {"av", "filelock", "numpy", "pocketsphinx", "tqdm"}


def test_starts_without_importing_the_pipeline_packages():
    script = "import sys, wsgi; print(*sys.modules)"

    output = subprocess.check_output(
        [sys.executable, "-c", script], cwd=SERVER_DIRECTORY, text=True
    )

    assert PIPELINE_PACKAGES.isdisjoint(output.split())


def test_content_command_asks_for_missing_pipeline_packages(run_content_command, monkeypatch):
    monkeypatch.setitem(sys.modules, "pocketsphinx", None)

    assert "Run `poetry install`" in run_content_command("build").output
