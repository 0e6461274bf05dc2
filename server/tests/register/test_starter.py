import asyncio

import pytest

from dev.seed_register import seed_register
from kroplik.core.database import run_job
from kroplik.register.service import ensure_edition
from kroplik.register.starter import STARTER_PATH, read_starter_edition, write_starter_edition

pytestmark = pytest.mark.usefixtures("empty_register")


def test_every_fact_of_the_starter_register_is_in_the_official_files(official_edition, tmp_path):
    starter = read_starter_edition()
    if starter.date != official_edition.date:
        pytest.skip(f"REGISTER_SOURCE_DIRECTORY does not hold the edition of {starter.date}")
    rebuilt_path = tmp_path / "starter.jsonl"

    write_starter_edition(official_edition, [item.name for item in starter.products], rebuilt_path)

    assert (
        rebuilt_path.read_text("utf-8").splitlines() == STARTER_PATH.read_text("utf-8").splitlines()
    )


def test_shows_dose_figures_as_text(get_product):
    uses = [use for use in get_product("Score 250 EC")["uses"] if use["crop"] == "jabłoń"]

    assert [(use["dose"], use["bbchRange"]) for use in uses] == [("Maksymalnie 0,2 l/ha", "57-75")]


def test_concurrent_first_requests_load_the_starter_register_once(settings):
    async def get_import_id(database):
        async with database.begin_transaction() as session:
            return (await ensure_edition(session)).import_id

    async def get_import_ids(database):
        return await asyncio.gather(*(get_import_id(database) for _ in range(3)))

    assert len(set(run_job(get_import_ids, settings))) == 1


def test_the_dev_seed_adds_labels_that_say_they_are_samples(settings, device, get_product):
    run_job(lambda database: seed_register(database, None), settings)

    assert b"SAMPLE LABEL" in device.get(get_product("Score 250 EC")["labelPdfUrl"]).content
