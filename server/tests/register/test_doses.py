import pytest
from hypothesis import given
from hypothesis import strategies as st

from kroplik.register.doses import parse_max_doses


def parse_limits(text, product_name=""):
    return [f"{limit.value} {limit.unit}" for limit in parse_max_doses(text, product_name)]


@pytest.mark.parametrize(
    "text",
    [
        "Maksymalna dawka: 2,5 l/ha\nZalecana dawka: 1,5-2,0 l/ha",
        "Zalecana dawka: 1,5 – 2,0 l/ha.\nMaksymalna dawka: 2,5 l/ha.",
        "Maksymalna / zalecana dawka: 2,50 l/ha\nZalecana dawka: 2 l/ha",
        "Zalecana/maksymalna dawka: 2.5 l /ha",
        "Maksymalna dawka:\n2,5 l na 1 ha\nZalecana dawka:\n- wiosną 1,5 l/ha\n- latem 2 l/ha",
    ],
)
def test_takes_the_maximum_and_not_the_recommendation(text):
    assert parse_limits(text) == ["2.5 l/ha"]


def test_takes_the_upper_bound_of_a_recommendation_without_a_maximum():
    assert parse_limits("Zalecana dawka: 0,5-0,75 kg/ha") == ["0.75 kg/ha"]


def test_keeps_the_limit_of_each_variant():
    text = "a) młode\nMaksymalna dawka: 4,0 l/ha\nb) starsze\nMaksymalna dawka: 6,0 l/ha"

    assert parse_limits(text) == ["4 l/ha", "6 l/ha"]


def test_keeps_a_recommendation_above_every_maximum_as_another_variant():
    text = "jesienią: maksymalna dawka 0,5 l/ha\nwiosną: zalecana dawka 1 l/ha"

    assert parse_limits(text) == ["0.5 l/ha", "1 l/ha"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("20 g/ha", "20 g/ha"),
        ("10 ml środka w 1 l wody/30 m2", "33.3333 ml/100m2"),
        ("75 ml środka /10 l wody/100 m2", "75 ml/100m2"),
        ("0,4I/ha", "0.4 l/ha"),
        ("2, 5 l/ha", "2.5 l/ha"),
        ("500 dyspenserów na 1 ha", "500 pcs/ha"),
        ("Stężenie: 0,1 %-0,15%", "0.15 %"),
        ("0,04 l/100 l wody", "40 ml/100l"),
        ("4 g środka w 10 litrach wody", "40 g/100l"),
        ("75 ml/hl", "75 ml/100l"),
        ("7,5 g/100 m²", "7.5 g/100m2"),
        ("1,5 kg/1000 m2", "150 g/100m2"),
        ("60 ml środka w 5 l wody na 100 m2", "60 ml/100m2"),
        ("200 g/500 m3 komory", "0.4 g/m3"),
        ("200 ml środka z dodatkiem 800 ml wody/100 kg ziarna", "200 ml/100kg"),
        ("20 ml/1 t ziarna", "2 ml/100kg"),
    ],
)
def test_converts_to_the_units_of_the_app(text, expected):
    assert parse_limits(text) == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "0,8 kg/10 000 m2 powierzchni ściany liści - LWA (1,5 kg/ha)",
        "1,5 kg/ha (0,8 kg na 10 tys. m2 LWA)",
        "1,5 kg/ha (0,8 kg/ha na 10 tys. m2 ściany liści)",
        "0,50 kg/ha/m wysokości korony (maksymalnie 1,5 kg/ha)",
        "1,5 kg/ha (0,5 kg na 1 ha i każdy 1 m wysokości korony)",
    ],
)
def test_takes_the_ground_limit_beside_a_canopy_limit(text):
    assert parse_limits(text) == ["1.5 kg/ha"]


@pytest.mark.parametrize(
    "text",
    [
        "0,2 l/10 000 m2 powierzchni ściany liści (LWA)",
        "0,9 kg/ha ściany liści",
        "3,5 l/ha na każdy 1 m wysokości korony drzew",
        "4 kg/1000 sztuk drzewek",
        "15 g/100 kg podłoża",
        "10 g PH3/m3",
        "4,0 /ha",
        "gdy pędy osiągają 90% typowej długości",
        "",
    ],
)
def test_returns_no_limit_for_a_quantity_outside_the_units_of_the_app(text):
    assert parse_limits(text) == []


@pytest.mark.parametrize(
    "other_quantity",
    [
        " + adiuwant w stężeniu 0,1% (100 ml na 100 l wody)",
        " + Olej A 1,5 l/ha lub Olej B 2 l/ha",
        ", zalecana ilość wody 600 l/ha",
        "\nZalecana ilość wody:\n200-400 l/ha",
        "\nMaksymalna dawka w sezonie wegetacyjnym: 120 g/ha",
        "\nMaksymalna dawka w całym okresie wegetacji: 120 g/ha",
        "\nMaksymalna sumaryczna dawka: 4,8 l/1000 m2",
        "\n(Minimalne zalecane stężenie: 100 g/hl)",
        " (maksymalna łączna dawka 120 g/ha)",
        "\nMaksymalna norma wysiewu ziarna zaprawionego środkiem Alfa: 250 kg/ha",
        " (30 g/6 l wody)",
        "\nZalecana dawka: 20 - 2/55 g/ha",
    ],
)
def test_ignores_quantities_that_are_not_one_application_of_the_product(other_quantity):
    assert parse_limits(f"Maksymalna dawka: 30 g/ha{other_quantity}", "Alfa") == ["30 g/ha"]


def test_takes_the_higher_end_of_a_descending_range():
    assert parse_limits("Zalecana dawka 25-20 g/ha") == ["25 g/ha"]


def test_does_not_read_a_number_in_the_product_name_as_the_start_of_a_range():
    assert parse_limits("Maksymalna dawka: Alfa 700 - 2 l/ha", "Alfa 700") == ["2 l/ha"]


def test_ignores_the_peak_gas_concentration_of_a_fumigation():
    text = "Maksymalna dawka: 1500 g h/m3 CTP, z maksymalnym stężeniem aktualnym 128 g/m3"

    assert parse_limits(text) == []


def test_takes_the_named_product_from_a_tank_mix():
    assert parse_limits("Beta 2 l/ha + Alfa 50 SC 0,5 l/ha", "Alfa 50 SC") == ["0.5 l/ha"]


@given(st.lists(st.sampled_from([*"0159,.-/+%( \n", "l", "kg", "ha", "m2", "t", " na ", " tys."])))
def test_returns_only_positive_limits_for_any_text(tokens):
    assert all(float(limit.value) > 0 for limit in parse_max_doses("".join(tokens)))
