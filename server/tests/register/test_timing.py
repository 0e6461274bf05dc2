import pytest

from kroplik.register.timing import parse_bbch_range, parse_max_applications, parse_phi_days


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("wiosną (BBCH 30 - 31).", "30-31"),
        ("(BBCH21 – BBCH31)", "21-31"),
        ("w fazie BBCH (9-14)", "09-14"),
        ("(BBCH 69-89/91)", "69-91"),
        ("zimą (BBCH 93-00)", "93-00"),
        ("do BBCH 32", "00-32"),
        ("do końca kwitnienia (BBCH 69)", "00-69"),
        ("(BBCH > 15)", "15-99"),
        ("od fazy 3. liścia (BBCH 13) do 7 dni przed zbiorem", "13-99"),
        ("od pełni krzewienia (BBCH 27) do końca kłoszenia (BBCH 59)", "27-59"),
        ("nie wcześniej niż w fazie liścieni (BBCH 10), nie później niż (BBCH 31)", "10-31"),
        ("na początku kwitnienia (BBCH 60)", "60"),
        ("jesienią (BBCH 12-18) lub wiosną (BBCH 30-59)", "12-18, 30-59"),
        ("(BBCH 41-60 i 91-95)", "41-60, 91-95"),
        ("(BBCH 30-59). Przeciw łamliwości do fazy 2. kolanka (BBCH 32).", "30-59"),
    ],
)
def test_parses_bbch_ranges(text, expected):
    assert parse_bbch_range(text) == expected


@pytest.mark.parametrize("text", ["po zbiorze", "(BBCH 10-14) oraz (BBCH ? 89)"])
def test_returns_no_bbch_range_when_a_stage_is_missing_or_unreadable(text):
    assert parse_bbch_range(text) is None


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("nie później niż 7 dni przed zbiorem", 7),
        ("do 1 dnia przed zbiorem", 1),
        ("z zachowaniem okresu karencji (110 dni)", 110),
        ("zachowując 7 dniowy okres karencji", 7),
        ("na 7-21 dni przed zbiorem", None),
        ("do 3 dni przed zbiorem - malina, do 10 dni przed zbiorem - borówka", None),
    ],
)
def test_parses_only_a_plainly_stated_pre_harvest_interval(text, expected):
    assert parse_phi_days(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Maksymalna liczba zabiegów w sezonie wegetacyjnym: 2", 2),
        ("Maksymalna liczba zabiegów – 1.", 1),
        ("nie więcej niż 1-3 razy w sezonie", 3),
        ("Liczba zabiegów w ww. terminie: 1 - 5", None),
        ("a) Maksymalna liczba zabiegów: 1\nb) Maksymalna liczba zabiegów: 3", None),
    ],
)
def test_parses_only_a_plainly_stated_application_count(text, expected):
    assert parse_max_applications(text) == expected
