"""Reads the spoken directions from the app's exercise catalog."""

import json
import string
from dataclasses import dataclass
from pathlib import Path

from click import ClickException
from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate

from fennlo_server.clip_files import AUDIO_KEY_PATTERN, NOISE_KEY_PREFIX


@dataclass(frozen=True)
class Direction:
    audio_key: str
    category_id: str
    level: int
    text: str

    @property
    def words(self) -> list[str]:
        return split_words(self.text)


def split_words(text: str) -> list[str]:
    """Return one lowercase word without punctuation for each element of `text.split(" ")`."""
    return [word.strip(string.punctuation).lower() for word in text.split(" ")]


class ExerciseSchema(Schema):
    audio_key = fields.String(
        data_key="audioKey",
        required=True,
        validate=[
            validate.Regexp(AUDIO_KEY_PATTERN, error="{input!r} must match {regex}"),
            validate.Regexp(f"(?!{NOISE_KEY_PREFIX})", error="{input!r} is a noise loop's key"),
        ],
    )
    category_id = fields.String(data_key="categoryId", required=True)
    level = fields.Integer(required=True)
    text = fields.String(
        required=True,
        validate=validate.Regexp(r"\S+( \S+)*\Z", error="{input!r} must be single-spaced words"),
    )


class CatalogSchema(Schema):
    exercises = fields.List(fields.Nested(ExerciseSchema, unknown=EXCLUDE), required=True)


def load_directions(catalog_directory: Path) -> list[Direction]:
    """Return one direction for each audio key, with the category and level of its first use."""
    directions: dict[str, Direction] = {}
    for path in sorted(catalog_directory.glob("[!.]*.json")):
        for direction in read_catalog_file(path):
            first_use = directions.setdefault(direction.audio_key, direction)
            if first_use.text != direction.text:
                raise ClickException(
                    f"{path}: audioKey {direction.audio_key} has two texts, "
                    f"{first_use.text!r} and {direction.text!r}."
                )
    if not directions:
        raise ClickException(
            f"{catalog_directory} holds no exercises. "
            "Run `npm run generate:catalog`, or correct CATALOG_DIRECTORY."
        )
    return list(directions.values())


def read_catalog_file(path: Path) -> list[Direction]:
    try:
        catalog = CatalogSchema(unknown=EXCLUDE).load(json.loads(path.read_bytes()))
    except (ValueError, ValidationError) as error:
        raise ClickException(f"{path} is not a valid catalog: {error}") from error
    return [Direction(**exercise) for exercise in catalog["exercises"]]
