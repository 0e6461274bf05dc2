from datetime import date

import pytest

from kroplik.register.schemas import RegisterProductSummary, RegisterSearchQuery
from kroplik.register.search import SearchableUse, SearchIndex


def build_product(name, substance="kaptan", **changes):
    fields = {
        "register_id": name,
        "name": name,
        "permit_no": "R-9/2020",
        "permit_expiry": None,
        "sale_by_date": None,
        "use_by_date": None,
        "product_type": "Fungicyd",
        "active_substances": [{"name": substance, "content": "250 g"}],
        "is_withdrawn": False,
        "matching_crops": [],
    }
    return RegisterProductSummary(**fields | changes)


def search_products(products, uses=(), **parameters):
    index = SearchIndex(products, list(uses))
    items, _ = index.search_products(RegisterSearchQuery(**parameters))
    return items


def search_ids(products, uses=(), **parameters):
    return [item.register_id for item in search_products(products, uses, **parameters)]


@pytest.mark.parametrize(
    "text",
    [
        "Żółwik 250 EC",
        "ZOLWIK",
        "zolw",
        "250 żółwik",
        "zolwik250ec",
        "difeno",
        "r-100/2014",
        "100/2014",
    ],
)
def test_finds_a_product_by_name_substance_or_permit_number(text):
    products = [build_product("Żółwik 250 EC", "difenokonazol", permit_no="R-100/2014")]

    assert search_ids([*products, build_product("Beta")], q=text) == ["Żółwik 250 EC"]


@pytest.mark.parametrize(
    "text", ["mospilam", "mopsilan", "mosplan", "mosspilan 20", "nospilan", "mospli", "acetamipryt"]
)
def test_forgives_one_typo(text):
    products = [build_product("Mospilan 20 SP", "acetamipryd"), build_product("Beta")]

    assert search_ids(products, q=text) == ["Mospilan 20 SP"]


@pytest.mark.parametrize("text", ["mozpilam", "mospilan 30", "R-8/2020"])
def test_does_not_forgive_two_typos_or_a_wrong_number(text):
    assert search_ids([build_product("Mospilan 20 SP")], q=text) == []


def test_does_not_add_similar_names_to_a_literal_match():
    assert search_ids([build_product("Delan"), build_product("Delta")], q="delan") == ["Delan"]


def test_ranks_a_corrected_name_before_a_corrected_substance():
    products = [build_product("Alfa", "deltametryna"), build_product("Delan 700 WG")]

    assert search_ids(products, q="delna") == ["Delan 700 WG", "Alfa"]


def test_ranks_the_exact_name_first_and_a_substance_last():
    names = ["Alfa", "Bis Kaptan", "Kaptanit", "Kaptan Plus", "Kaptan"]

    assert search_ids(map(build_product, names), q="kaptan") == names[::-1]


def test_ranks_the_permit_that_is_valid_longest_first():
    products = [
        build_product("Alfa", register_id="expired", permit_expiry=date(2025, 1, 1)),
        build_product("Alfa", register_id="valid", permit_expiry=date(2030, 1, 1)),
    ]

    assert search_ids(products, q="alfa") == ["valid", "expired"]


@pytest.mark.parametrize(("text", "expected"), [("", ["Alfa 2"]), ("alfa", ["Alfa 2", "Alfa 1"])])
def test_lists_a_withdrawn_product_last_and_only_for_text(text, expected):
    products = [build_product("Alfa 1", is_withdrawn=True), build_product("Alfa 2")]

    assert search_ids(products, q=text) == expected


def test_filters_by_one_of_a_products_types():
    products = [build_product("Alfa"), build_product("Beta", product_type="Akarycyd, Insektycyd")]

    assert search_ids(products, type="insektycyd") == ["Beta"]


@pytest.mark.parametrize(
    ("crops", "expected"),
    [
        (["Pszenica"], ["pszenica", "pszenica jara", "pszenica ozima"]),
        (["pszenica ozima"], ["pszenica", "pszenica ozima"]),
        (["por", "pomidor"], ["pomidor (uprawa w szklarni)", "por"]),
        (["banan"], []),
    ],
)
def test_filters_by_crop(crops, expected):
    names = [
        "pszenica",
        "pszenica ozima",
        "pszenica jara",
        "por",
        "porzeczka",
        "pomidor (uprawa w szklarni)",
    ]
    uses = [SearchableUse(name, [name], "") for name in names]

    assert search_ids(map(build_product, names), uses, crop=crops) == expected


@pytest.mark.parametrize(
    ("threats", "expected"),
    [(["RDZA BRUNATNA"], ["Alfa"]), (["rdza"], []), (["mszyce", "blyszczka"], ["Alfa"])],
)
def test_filters_by_any_of_several_whole_threat_names(threats, expected):
    uses = [SearchableUse("Alfa", ["żyto"], "rdza brunatna, błyszczka (Autographa, gamma)")]

    assert search_ids([build_product("Alfa")], uses, threat=threats) == expected


FRUIT_USES = [
    SearchableUse("Alfa", ["jabłoń", "grusza"], "parch"),
    SearchableUse("Alfa", ["wiśnia"], "mszyce"),
    SearchableUse("Alfa", ["pigwa", "jabłoń"], "mączniak, parch"),
]


def test_crop_and_threat_must_match_the_same_use():
    assert search_ids([build_product("Alfa")], FRUIT_USES, crop=["wiśnia"], threat=["parch"]) == []


def test_returns_the_crops_of_the_uses_that_name_the_threat():
    items = search_products([build_product("Alfa")], FRUIT_USES, threat=["parch"])

    assert items[0].matching_crops == ["jabłoń", "grusza", "pigwa"]
