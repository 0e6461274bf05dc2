"""Runs on the ministry's files, which are not in the repository."""

import re
from datetime import date

import pytest

from kroplik.register.ministry_files import read_edition

UNIT_OF_THE_APP = re.compile(r"\d ?%|(/|na|w) ?(1|10|100)? ?(ha|l |litr|m2|m3|kg)")


@pytest.fixture(scope="module")
def earlier_edition(official_directory):
    directory = official_directory.with_name("2025-03")
    if not directory.is_dir():
        pytest.skip("REGISTER_SOURCE_DIRECTORY has no sibling directory 2025-03")
    edition, _ = read_edition(directory, lambda message: None)
    return edition


def list_uses(edition):
    return [use for product in edition.products for use in product.uses]


def test_imports_the_official_files_and_finds_a_known_product(
    official_directory, run_command, get_product
):
    run_command("import", official_directory)

    product = get_product("score 250")
    assert (product["permitNo"], product["source"]) == ("R-100/2014", "full")
    assert product["activeSubstances"] == [{"name": "difenokonazol", "content": "250 g"}]


def test_reads_the_earlier_edition_with_its_other_layout(earlier_edition):
    assert (earlier_edition.date, len(earlier_edition.products)) == (date(2025, 3, 19), 2884)


def test_a_product_of_both_editions_has_one_id(official_edition, earlier_edition):
    ids = [
        product.register_id
        for product in [*official_edition.products, *earlier_edition.products]
        if product.name == "Score 250 EC"
    ]

    assert ids == ["9536ccfeab48916a", "9536ccfeab48916a"]


def test_parses_98_percent_of_the_doses_that_name_a_unit_of_the_app(official_edition):
    uses = [use for use in list_uses(official_edition) if UNIT_OF_THE_APP.search(use.dose)]

    assert sum(bool(use.max_doses) for use in uses) / len(uses) >= 0.98


def test_parses_98_percent_of_the_timings_that_name_bbch(official_edition):
    uses = [use for use in list_uses(official_edition) if "BBCH" in (use.timing or "")]

    assert sum(bool(use.bbch_range) for use in uses) / len(uses) >= 0.98
