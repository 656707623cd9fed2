import codecs
import csv

import pytest

from fennlo_server.pipeline.script import encode_script
from tests.support.factories import create_direction


def parse_script(content):
    return list(csv.reader(content.decode("utf-8-sig").splitlines()))


def test_exports_a_row_for_each_direction(run_content_command, tmp_path):
    run_content_command("export-script", tmp_path / "script.csv")

    assert parse_script((tmp_path / "script.csv").read_bytes()) == [
        ["file_name", "category", "level", "text"],
        ["touch-dog.wav", "basic", "1", "Touch the dog."],
        ["touch-banana.wav", "basic", "1", "Touch the big banana."],
    ]


def test_keeps_commas_quotes_and_accents():
    text = 'If not, touch the "piñata".'

    assert parse_script(encode_script([create_direction(text=text)]))[1][-1] == text


@pytest.mark.parametrize("text", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_keeps_a_formula_as_text(text):
    assert parse_script(encode_script([create_direction(text=text)]))[1][-1] == f"'{text}"


def test_starts_with_a_byte_order_mark():
    assert encode_script([]).startswith(codecs.BOM_UTF8)
