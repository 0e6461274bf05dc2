import pytest

from tests.register.factories import build_numbered_product_rows, build_product_row, build_use_row

pytestmark = pytest.mark.usefixtures("empty_register")


def test_serves_the_starter_register_when_nothing_was_imported(search):
    result = search(q="Score 250 EC")

    assert result["items"][0]["permitNo"] == "R-100/2014"
    assert result["edition"]["source"] == "starter"


def test_a_full_import_replaces_the_starter_register_in_a_running_api(search, import_rows):
    search()

    import_rows()

    result = search()
    assert [item["name"] for item in result["items"]] == ["Alfa 250 EC"]
    assert result["edition"] == {"date": "2026-10-16", "source": "full", "productCount": 1}


def test_returns_a_product_with_its_uses(import_rows, get_product):
    timing = "Do 7 dni przed zbiorem (BBCH 57-75). Maksymalna liczba zabiegów: 2"
    import_rows(use_rows=[build_use_row(timing=timing)])

    assert get_product("alfa") == {
        "registerId": "6dcb5c8e4c896b3f",
        "name": "Alfa 250 EC",
        "permitNo": "R-1/2020",
        "permitExpiry": "2027-03-15",
        "saleByDate": "2027-09-15",
        "useByDate": "2028-09-15",
        "productType": "Fungicyd",
        "activeSubstances": [{"name": "difenokonazol", "content": "250 g"}],
        "isWithdrawn": False,
        "labelPdfUrl": None,
        "labelsPageUrl": "https://www.gov.pl/web/rolnictwo/etykiety-srodkow-ochrony-roslin",
        "editionDate": "2026-10-16",
        "source": "full",
        "uses": [
            {
                "crop": "jabłoń",
                "threat": "parch jabłoni",
                "dose": "Maksymalna dawka: 0,2 l/ha",
                "maxDoses": [{"value": "0.2", "unit": "l/ha"}],
                "timing": timing,
                "bbchRange": "57-75",
                "maxApplications": 2,
                "phiDays": 7,
            }
        ],
    }


def test_returns_one_use_per_crop_with_the_growing_conditions(import_rows, get_product):
    import_rows(use_rows=[build_use_row(crops="Pomidor, papryka, uprawa pod osłonami,")])

    assert [use["crop"] for use in get_product("alfa")["uses"]] == [
        "pomidor (uprawa pod osłonami)",
        "papryka (uprawa pod osłonami)",
    ]


def test_filters_by_repeated_threat_parameters(import_rows, search):
    import_rows()

    items = search(threat=["parch", "parch jabłoni"])["items"]

    assert [item["matchingCrops"] for item in items] == [["jabłoń"]]


def test_pages_the_results(import_rows, search):
    import_rows(build_numbered_product_rows(5))

    result = search(limit=2, offset=2)

    assert [item["name"] for item in result["items"]] == ["Produkt 2", "Produkt 3"]
    assert result["totalCount"] == 5


@pytest.mark.parametrize("text", ["zzzz%_\\", "zzzz'; --", "zzzz([*"])
def test_treats_special_characters_as_text(import_rows, search, text):
    import_rows([build_product_row()])

    assert search(q=text)["items"] == []


@pytest.mark.parametrize("query", ["limit=0", "limit=501", "offset=-1", f"q={'a' * 201}"])
def test_refuses_a_parameter_out_of_range(device, query):
    response = device.get(f"/register?{query}")

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_answers_404_for_an_unknown_product(device):
    response = device.get("/register/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "product_not_found")


@pytest.mark.parametrize("path", ["/register", "/register/abc", "/register/abc/label"])
def test_requires_a_token(client, path):
    assert client.get(path).status_code == 401
