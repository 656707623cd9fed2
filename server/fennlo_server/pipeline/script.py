"""The recording script for a voice actor."""

import csv
import io
from collections.abc import Iterable

from fennlo_server.pipeline.catalog import Direction

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def encode_script(directions: Iterable[Direction]) -> bytes:
    buffer = io.StringIO()
    writer = csv.writer(buffer)
    writer.writerow(["file_name", "category", "level", "text"])
    for direction in directions:
        # The extension stops a spreadsheet from reading a key such as 12e4 as a number.
        row = [f"{direction.audio_key}.wav", direction.category_id, direction.level, direction.text]
        writer.writerow(escape_formula(str(cell)) for cell in row)
    # Excel needs the byte order mark to read UTF-8.
    return buffer.getvalue().encode("utf-8-sig")


def escape_formula(cell: str) -> str:
    return f"'{cell}" if cell.startswith(FORMULA_PREFIXES) else cell
