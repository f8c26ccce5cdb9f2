"""Writes openapi.json, or with `--check` fails if that file is out of date."""

import json
from pathlib import Path

import typer

from emberday.app import define_api

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def generate_openapi(check: bool = False) -> None:
    document = json.dumps(define_api().openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("openapi.json is out of date. Run `npm run generate:api`.")


typer.run(generate_openapi)
