import json
from pathlib import Path

from kroplik.app import create_api

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def test_the_committed_document_is_current():
    committed_document = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))

    assert committed_document == create_api().openapi(), "Run `npm run generate:api`."
