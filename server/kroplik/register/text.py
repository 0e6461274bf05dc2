"""Normalisation of the register's free text."""

import re
import unicodedata

_LIST_SEPARATOR = re.compile(r"[,;](?![^()]*\))")
_IGNORED_PUNCTUATION = re.compile(r"[^\w\s/]|_")


def clean_text(value: object) -> str:
    """Return a cell value as trimmed lines, without Excel escapes and invisible characters."""
    if value is None:
        return ""
    text = unicodedata.normalize("NFC", str(value))
    text = re.sub("_x000[Dd]_|[\u200b\ufeff\x00]", "", text)
    lines = (" ".join(line.split()) for line in text.splitlines())
    return "\n".join(line for line in lines if line)


def remove_diacritics(text: str) -> str:
    """Return `text` in lower case and without diacritics."""
    # "ł" has no Unicode decomposition.
    decomposed = unicodedata.normalize("NFKD", text.lower().replace("ł", "l"))
    return re.sub("[\u0300-\u036f]", "", decomposed)


def fold_text(text: str) -> str:
    """Return the words of `text` without case, diacritics and punctuation other than "/"."""
    return " ".join(_IGNORED_PUNCTUATION.sub("", clean_text(remove_diacritics(text))).split())


def build_key(text: str) -> str:
    """Return a comparison key that also ignores spaces."""
    return fold_text(text).replace(" ", "")


def split_list(cell: str) -> list[str]:
    """Return the distinct items of a comma list; a comma inside parentheses does not separate."""
    items = (" ".join(item.split()).strip(" .") for item in _LIST_SEPARATOR.split(cell))
    return list(dict.fromkeys(item for item in items if item))


def remove_parentheses(text: str) -> str:
    return " ".join(re.sub(r"\([^()]*\)", " ", text).split())
