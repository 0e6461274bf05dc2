"""Searches the register by text, crop, product type and threat, in memory.

The whole register is about 3,000 products, so each API process keeps an index of it.
"""

import string
from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from functools import cache

from kroplik.register.crops import build_crop_key, list_crop_key_prefixes
from kroplik.register.schemas import RegisterProductSummary, RegisterSearchQuery
from kroplik.register.text import build_key, fold_text, remove_parentheses, split_list

_MAX_WORD_COUNT = 8
# A shorter word is one edit away from too many others.
_TYPO_WORD_LENGTHS = range(4, 41)


@dataclass(frozen=True, slots=True)
class SearchableUse:
    register_id: str
    crops: list[str]
    threat: str


@dataclass(frozen=True, slots=True)
class _Document:
    """The texts have a space before and after every word, to make word boundaries substrings."""

    summary: RegisterProductSummary
    name_key: str
    permit_key: str
    type_key: str
    name_text: str
    full_text: str


class SearchIndex:
    def __init__(self, products: Iterable[RegisterProductSummary], uses: list[SearchableUse]):
        self._documents = sorted(map(_build_document, products), key=_build_sort_key)
        self._word_prefixes = {
            word[:length]
            for document in self._documents
            for word in document.full_text.split()
            for length in _TYPO_WORD_LENGTHS[: len(word)]
        }
        self._uses = uses
        # Each maps a name to indexes in `_uses`.
        self._uses_by_crop: dict[str, list[int]] = defaultdict(list)
        self._uses_by_crop_prefix: dict[str, list[int]] = defaultdict(list)
        self._uses_by_threat: dict[str, list[int]] = defaultdict(list)
        self._index_uses()

    def search_products(
        self, query: RegisterSearchQuery
    ) -> tuple[list[RegisterProductSummary], int]:
        """Return one page of products, and the count of all matches."""
        uses = self._find_uses(query)
        type_key = build_key(query.type)
        documents = [
            document
            for document in self._documents
            if type_key in document.type_key
            and (uses is None or document.summary.register_id in uses)
        ]
        if words := fold_text(query.q).split()[:_MAX_WORD_COUNT]:
            documents = _match_words(documents, words) or self._match_with_typos(documents, words)
        else:
            # A withdrawn product is found by text, for back-dated entries, but is never suggested.
            documents = [document for document in documents if not document.summary.is_withdrawn]

        page = [document.summary for document in documents[query.offset :][: query.limit]]
        if uses is not None and query.threat:
            page = [_add_matching_crops(summary, uses[summary.register_id]) for summary in page]
        return page, len(documents)

    def _index_uses(self) -> None:
        # Names and whole cells repeat thousands of times.
        list_prefixes, split_names = cache(list_crop_key_prefixes), cache(split_list)
        list_threat_keys = cache(_list_threat_keys)
        for use_index, use in enumerate(self._uses):
            for prefixes in filter(None, map(list_prefixes, use.crops)):
                self._uses_by_crop[prefixes[-1]].append(use_index)
                for prefix in prefixes:
                    self._uses_by_crop_prefix[prefix].append(use_index)
            for name in split_names(use.threat):
                for key in list_threat_keys(name):
                    self._uses_by_threat[key].append(use_index)

    def _find_uses(self, query: RegisterSearchQuery) -> dict[str, list[SearchableUse]] | None:
        """Return the uses that match `crop` and `threat` per register id; None without either."""
        index_sets = []
        if crops := [crop for crop in query.crop if crop.strip()]:
            # "pszenica" finds "pszenica ozima", which finds "pszenica" but not "pszenica jara".
            broader_keys = [key for crop in crops for key in list_crop_key_prefixes(crop)]
            index_sets.append(
                _collect_indexes(self._uses_by_crop_prefix, map(build_crop_key, crops))
                | _collect_indexes(self._uses_by_crop, broader_keys)
            )
        if threats := [threat for threat in query.threat if threat.strip()]:
            index_sets.append(_collect_indexes(self._uses_by_threat, map(fold_text, threats)))
        if not index_sets:
            return None
        uses = defaultdict(list)
        for use_index in sorted(set.intersection(*index_sets)):
            uses[self._uses[use_index].register_id].append(self._uses[use_index])
        return uses

    def _match_with_typos(self, documents: list[_Document], words: list[str]) -> list[_Document]:
        """Match the start of a word with one typo, for each word that begins no indexed word."""
        spellings_per_word = [self._list_spellings(word) for word in words]
        for spellings in spellings_per_word:
            matching_ids = {
                document.summary.register_id
                for spelling in spellings
                for document in documents
                if spelling in document.full_text
            }
            documents = [item for item in documents if item.summary.register_id in matching_ids]

        def get_rank(document: _Document) -> int:
            name, spellings = document.name_text, spellings_per_word[0]
            if any(name.startswith(f"{spelling} ") for spelling in spellings):
                return 0
            return 1 if any(spelling in name for spelling in spellings) else 2

        return sorted(documents, key=get_rank)

    def _list_spellings(self, word: str) -> list[str]:
        if word in self._word_prefixes or not word.isalpha() or len(word) not in _TYPO_WORD_LENGTHS:
            return [word]
        return [f" {spelling}" for spelling in _list_single_edits(word) & self._word_prefixes]


def _build_document(summary: RegisterProductSummary) -> _Document:
    name, name_key = fold_text(summary.name), build_key(summary.name)
    permit_key = build_key(summary.permit_no)
    substances = fold_text(" ".join(substance.name for substance in summary.active_substances))
    return _Document(
        summary=summary,
        name_key=name_key,
        permit_key=permit_key,
        type_key=build_key(summary.product_type),
        name_text=f" {name} ",
        full_text=f" {name} {name_key} {permit_key} {substances} ",
    )


def _build_sort_key(document: _Document) -> tuple[bool, str, int, str]:
    """Order by name; of one name's permits, the one that is valid longest comes first."""
    summary = document.summary
    expiry_ordinal = summary.permit_expiry.toordinal() if summary.permit_expiry else 0
    return summary.is_withdrawn, document.name_text, -expiry_ordinal, summary.register_id


def _list_threat_keys(name: str) -> set[str]:
    return {fold_text(name), fold_text(remove_parentheses(name))}


def _collect_indexes(indexes_by_key: Mapping[str, list[int]], keys: Iterable[str]) -> set[int]:
    return {index for key in set(keys) for index in indexes_by_key.get(key, [])}


def _match_words(documents: list[_Document], words: list[str]) -> list[_Document]:
    """Return the documents that contain every word, the closest matches first."""
    for word in words:
        documents = [document for document in documents if word in document.full_text]
    key, word_start = "".join(words), f" {' '.join(words)}"
    whole_words = f"{word_start} "

    def get_rank(document: _Document) -> int:
        if key in (document.name_key, document.permit_key):
            return 0
        if document.name_text.startswith(word_start):
            return 1 if document.name_text.startswith(whole_words) else 2
        if word_start in document.name_text:
            return 3
        return 4 if word_start in document.full_text else 5

    return sorted(documents, key=get_rank)


def _list_single_edits(word: str) -> set[str]:
    """Return `word` with one letter removed, swapped with the next, replaced or inserted."""
    edits = set()
    for index in range(len(word)):
        head, letter, tail = word[:index], word[index], word[index + 1 :]
        edits |= {head + tail, head + tail[:1] + letter + tail[1:]}
        for new_letter in string.ascii_lowercase:
            edits |= {head + new_letter + tail, head + new_letter + letter + tail}
    return edits


def _add_matching_crops(
    summary: RegisterProductSummary, uses: list[SearchableUse]
) -> RegisterProductSummary:
    crops = dict.fromkeys(crop for use in uses for crop in use.crops)
    return summary.model_copy(update={"matching_crops": list(crops)})
