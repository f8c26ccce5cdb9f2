import json
from pathlib import Path

VECTOR_DIRECTORY = Path(__file__).parents[4] / "test-vectors"


def read_cases(file_name):
    return json.loads((VECTOR_DIRECTORY / file_name).read_text())
