"""Splits the register's crop cells, which mix crops with growing conditions."""

import re

from kroplik.register.text import fold_text, remove_parentheses, split_list

_CONDITION = re.compile(
    r"uprawa (?:w|pod|na|do|z) .*|uprawian[eay] na .*|w uprawie .*"
    r"|na (?:nasiona|wlokno|olej|siemie)|(?:po|przed) .*|siew (?:wiosenny|jesienny)"
)


def split_crops(cell: str) -> list[str]:
    """Return one name per crop, each followed by the cell's conditions in parentheses."""
    items = [item[0].lower() + item[1:] for item in split_list(cell)]
    conditions = [item for item in items if _CONDITION.fullmatch(fold_text(item))]
    crops = [item for item in items if item not in conditions]
    if not crops or not conditions:
        return items
    return [f"{crop} ({'; '.join(conditions)})" for crop in crops]


def build_crop_key(crop: str) -> str:
    return fold_text(remove_parentheses(crop))


def list_crop_key_prefixes(crop: str) -> list[str]:
    """Return the key of `crop` and of each broader name: "pszenica" and "pszenica ozima"."""
    words = build_crop_key(crop).split()
    return [" ".join(words[:word_count]) for word_count in range(1, len(words) + 1)]
