"""Extracts the limits for one application from the register's free-text dose.

The parser finds every quantity with a basis ("1,5 kg/ha", "20 ml w 10 l wody"), discards those
that are not a dose of the product per application, and converts the rest to the app's units.
A quantity that it does not understand is left out: an unknown limit is better than a wrong one.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from decimal import ROUND_DOWN, Decimal

from kroplik.register.schemas import DoseLimit, RegisterDoseUnit
from kroplik.register.text import remove_diacritics

# All patterns apply to lower-case text without diacritics.
_NUMBER = r"\d{1,3}(?: \d{3})+(?!\d)|\d+(?:[,.]\d+)?"
_AMOUNT_UNIT = r"kg|g|ml|l|litr(?:a|y|ow)?|(?:dyspenser|dozownik|pulap|tablet|ampul|szt)\w*\.?"
_BASIS_UNIT = r"ha|hektar|h|hl|m ?2|m ?3|l|litr\w*|kg|t|ton[ey]"
_QUANTITY = re.compile(
    rf"""
    (?<!\d)(?<!\d[,/])(?P<value>(?-x:{_NUMBER}))\s*
    (?:
        (?P<percent>%)
      | (?P<amount_unit>{_AMOUNT_UNIT})\s*
        (?:srodka|sroka|preparatu)?\s*
        (?:(?:\+|z\ dodatkiem|w|na|/)[\d\s,.l-]+(?:ml|l|litrach)\ wody\s*)?  # the carrier
        (?:/\s*na|/|na|w|stosowanym\ na)\s*
        (?P<basis_size>(?-x:{_NUMBER}))?\s*
        (?P<basis_unit>(?-x:{_BASIS_UNIT}))(?![a-z\d])
    )
    """,
    re.VERBOSE,
)
_HEADING = re.compile(
    r"(?P<maximum>maksymaln\w+(?! (?:liczba|lwa|norma))(?:\b[ /i]*(?:dawka[ /]*)?za?leca\w*)?\b)"
    r"|za?leca\w* (?:daw|stez)"
)

# Text between the start of the line, or the previous quantity, and a quantity.
_OTHER_SUBJECT_PREFIX = re.compile(r"\+|ad[ij]uwant|(?:ilosc|objetosc) (?:wody|cieczy)")
# Totals for a season, the share of a strip treatment, sowing rates, lower limits, and the peak
# gas concentration during a fumigation.
_EXCLUDED_PREFIX = re.compile(
    r"(?:laczn\w+ (?:daw|ilosc)|daw\w+ laczn|calkowita|sumaryczna"
    r"|daw\w+[^:]* (?:sezon|calym okresie))(?!.*jednorazow)"
    r"|chronion[ae] dawka|norma wysiewu|minimaln|maksymalnym stezeni"
)
_CONCENTRATION_PREFIX = re.compile(r"stezeni|daw[kc]|^[\d\s,.%(-]*$")
_RANGE_START_PREFIX = re.compile(rf"(?:daw\w+|:)\s*({_NUMBER})\s*-\s*$")
# Text that directly follows a quantity.
_CANOPY_SUFFIX = re.compile(
    r"[\s/]*(?:i )?(?:na )?(?:kazdy )?(?:1 ?)?(?:m|metr) wysok"
    r"|[\s/]*(?:na )?10 ?000 ?m|\s*(?:powierzchni )?(?:scian|lwa)"
)
_OTHER_BASIS_SUFFIX = re.compile(
    r"\s*(?:powierzchni )?(?:pnia|rany|kory|etylenu|ctp)|\s*/ ?rok| przez \d+ godz"
)
_PERCENT_RANGE_SUFFIX = re.compile(r"\s*-\s*[\d,]+ ?%")
_WATER_SUFFIX = re.compile(r"\s*(?:wody|cieczy)")
_SUBSTRATE_SUFFIX = re.compile(r"\s*(?:podloz|torf|kompost|gleb|substrat)")

# Per amount unit: the app's unit of the same kind, and the factor to it.
_SMALL_AMOUNTS = {"l": ("ml", 1000), "kg": ("g", 1000), "ml": ("ml", 1), "g": ("g", 1)}
# Per basis unit: the app's basis, and its size in that unit.
_BASES = {
    "m2": ("100m2", Decimal(100)),
    "m3": ("m3", Decimal(1)),
    "l": ("100l", Decimal(100)),
    "hl": ("100l", Decimal(1)),
    "kg": ("100kg", Decimal(100)),
    "t": ("100kg", Decimal("0.1")),
}
_LEAF_WALL_AREA_M2 = 10_000
_CONCENTRATION_VOLUMES_L = (1, 10, 100, 1000)
_MAX_VALUE = 1_000_000
_PRECISION = Decimal("0.0001")


@dataclass(frozen=True)
class _Candidate:
    limit: DoseLimit
    is_recommendation: bool


def parse_max_doses(dose_text: str, product_name: str = "") -> list[DoseLimit]:
    """Return the distinct limits of `dose_text` in the order of their appearance.

    `product_name` identifies the product's own share in a tank mix.
    """
    candidates = list(_find_candidates(_normalize_text(dose_text), product_name))
    maximums = [candidate.limit for candidate in candidates if not candidate.is_recommendation]
    limits = [
        candidate.limit
        for candidate in candidates
        if not (candidate.is_recommendation and _is_covered(candidate.limit, maximums))
    ]
    return list(dict.fromkeys(limits))


def _normalize_text(dose_text: str) -> str:
    text = re.sub("[–—−]", "-", remove_diacritics(dose_text))
    text = re.sub(r"(\d+) ?tys\.?|(?<=10)\.000\b", lambda match: f"{match[1] or ''} 000", text)
    # Typing errors that the register repeats: "0,5 I/ha" and "2, 5 l/ha".
    text = re.sub(r"(?<=\d) ?i/ha", " l/ha", text)
    text = re.sub(r"(?<![\d,.])(\d), (\d+ ?(?:l|kg)/)", r"\1,\2", text)
    # A line break after a heading or inside a tank mix does not start a new statement.
    return re.sub(r":\n|\n(?=[+(])|(?<=\+)\n", lambda match: match[0].replace("\n", " "), text)


def _find_candidates(text: str, product_name: str) -> Iterator[_Candidate]:
    own_name = next(iter(remove_diacritics(product_name).split()), "")
    is_recommendation = False
    for line in text.splitlines():
        is_other_subject = _starts_with_mix_partner(line, own_name)
        prefix_start = 0
        for match in _QUANTITY.finditer(line):
            prefix, suffix = line[prefix_start : match.start()], line[match.end() :]
            prefix_start = match.end()
            is_recommendation = _is_under_recommendation(prefix, is_recommendation)
            is_other_subject = _is_for_other_subject(prefix, own_name, is_other_subject)
            if is_other_subject or not _is_application_dose(match, prefix, suffix):
                continue
            if limit := _convert_to_limit(match, prefix, suffix):
                yield _Candidate(limit, is_recommendation)
        is_recommendation = _is_under_recommendation(line[prefix_start:], is_recommendation)


def _is_under_recommendation(prefix: str, previous_value: bool) -> bool:
    headings = list(_HEADING.finditer(prefix))
    return headings[-1]["maximum"] is None if headings else previous_value


def _starts_with_mix_partner(line: str, own_name: str) -> bool:
    first_component, _, other_components = line.partition("+")
    return own_name in other_components and own_name not in first_component


def _is_for_other_subject(prefix: str, own_name: str, previous_value: bool) -> bool:
    """Return whether a quantity measures water, an adjuvant or a tank-mix partner.

    Such a subject lasts until the line ends, or a dose heading or the product's name follows.
    """
    *earlier_parts, last_part = _OTHER_SUBJECT_PREFIX.split(prefix)
    if _HEADING.search(last_part) or (own_name and own_name in last_part):
        return False
    return previous_value or bool(earlier_parts)


def _is_application_dose(match: re.Match[str], prefix: str, suffix: str) -> bool:
    if _EXCLUDED_PREFIX.search(prefix):
        return False
    if match["percent"]:
        is_lower_bound = _PERCENT_RANGE_SUFFIX.match(suffix)
        return not is_lower_bound and bool(_CONCENTRATION_PREFIX.search(prefix))
    return not (_CANOPY_SUFFIX.match(suffix) or _OTHER_BASIS_SUFFIX.match(suffix))


def _convert_to_limit(match: re.Match[str], prefix: str, suffix: str) -> DoseLimit | None:
    value = _parse_number(match["value"])
    if match["percent"]:
        return _build_limit(value, "%")
    # A range may be written in descending order: "25-20 g/ha".
    if range_start := _RANGE_START_PREFIX.search(prefix):
        value = max(value, _parse_number(range_start[1]))

    amount_unit = re.sub("^litr.*", "l", match["amount_unit"])
    basis_unit = re.sub("^(l)itr.*|^(t)on.*| ", r"\1\2", match["basis_unit"])
    basis_size = _parse_number(match["basis_size"] or "1")
    if basis_size == 0:
        return None
    if basis_unit in ("ha", "hektar", "h"):
        if basis_size != 1 or _WATER_SUFFIX.match(suffix):
            return None
        return _build_limit(value, f"{amount_unit if amount_unit in _SMALL_AMOUNTS else 'pcs'}/ha")

    is_leaf_wall = basis_unit == "m2" and basis_size == _LEAF_WALL_AREA_M2
    is_substrate = basis_unit in ("l", "kg") and _SUBSTRATE_SUFFIX.match(suffix)
    # "15 g/6 l wody" describes one fill of a hand sprayer for an area, not a concentration limit.
    is_sprayer_fill = basis_unit == "l" and basis_size not in _CONCENTRATION_VOLUMES_L
    if amount_unit not in _SMALL_AMOUNTS or is_leaf_wall or is_substrate or is_sprayer_fill:
        return None
    small_unit, amount_factor = _SMALL_AMOUNTS[amount_unit]
    basis, target_size = _BASES[basis_unit]
    converted_value = value * amount_factor * target_size / basis_size
    return _build_limit(converted_value, f"{small_unit}/{basis}")


def _parse_number(text: str) -> Decimal:
    return Decimal(text.replace(" ", "").replace(",", "."))


def _build_limit(value: Decimal, unit: str) -> DoseLimit | None:
    if not _PRECISION <= value < _MAX_VALUE:
        return None
    # Only a conversion such as 10 ml per 30 m² has more digits.
    value = value.quantize(_PRECISION, ROUND_DOWN)
    return DoseLimit(value=format(value.normalize(), "f"), unit=RegisterDoseUnit(unit))


def _is_covered(recommendation: DoseLimit, maximums: list[DoseLimit]) -> bool:
    """Return whether a maximum on the same basis is at least as high as `recommendation`."""
    basis, value = _convert_for_comparison(recommendation)
    return any(
        maximum_basis == basis and maximum_value >= value
        for maximum_basis, maximum_value in map(_convert_for_comparison, maximums)
    )


def _convert_for_comparison(limit: DoseLimit) -> tuple[str, Decimal]:
    """Return the basis of `limit` and its amount in millilitres or grams."""
    if limit.unit == RegisterDoseUnit.PERCENT:
        return "100l", Decimal(limit.value) * 1000
    amount_unit, basis = limit.unit.split("/")
    return basis, Decimal(limit.value) * (1000 if amount_unit in ("l", "kg") else 1)
