"""Extracts growth stages, the pre-harvest interval and the application count from free text."""

import re
from typing import Literal

from kroplik.register.text import remove_diacritics

_Bound = Literal["start", "end"]
_StageRange = tuple[int, int]

# All patterns apply to lower-case text without diacritics.
_STAGE_MENTION = re.compile(
    r"""
    bb?ch\s*\(?(?P<qualifier>[<>≥≤]|od|do|powyzej|wie\w+\ (?:niz|od|lub\ rown\w+))?\s*
    (?P<start>\d{1,2})(?:/\d\d)?(?![\d.]\d|\d)
    (?:\s*(?:-|do)\s*(?:bbch\s*)?(?:\d\d/)?(?P<end>\d{1,2})(?:/(?P<later_end>\d\d))?(?!\d))?
    (?:\s*(?:i|lub|oraz)\s*(?P<second_start>\d\d)\s*-\s*(?P<second_end>\d\d))?
    """,
    re.VERBOSE,
)
_BOUND_NOUN = r"(?=\W*$| (?:faz|konca|poczatku|momentu|chwili|pelni|okresu|osiagniecia))"
_BOUND = re.compile(
    rf"(?P<start>\b(?:od|powyzej){_BOUND_NOUN}|\bnie wczesniej|\bpo\W*$|>\W*$)"
    rf"|(?P<end>\b(?:do|przed){_BOUND_NOUN}|\bnie pozniej|<\W*$)"
)
_FIRST_STAGE, _LAST_STAGE = 0, 99

_PHI_PATTERNS = (
    re.compile(r"(?:\bdo|najpozniej|nie pozniej\D{0,16}) (\d+) dnia? prze[dz] zbiorem"),
    re.compile(r"karencji \(?(\d+) dni"),
    re.compile(r"(\d+)[ -]dniow\w+ okres\w* karencji"),
)
_APPLICATION_COUNT_PATTERNS = (
    re.compile(r"maksymalna liczba zabiegow(?: w)?(?: sezonie(?: wegetacyjnym)?)? ?[:-] ?(\d+)"),
    re.compile(
        r"(?:maksymalnie|nie (?:wiecej|czesciej) niz) (?:\d-)?(\d+) (?:zabieg\w*|razy)"
        r" w (?:ciagu )?sezon"
    ),
)


def parse_bbch_range(timing_text: str) -> str | None:
    """Return the stages of `timing_text` as "60", "30-59" or "10-18, 30-59", or None.

    A range whose start is above its end ("93-00") runs over winter. The result is None when any
    mention of BBCH is unreadable, because a partial list would exclude permitted stages.
    """
    text = _normalize_text(timing_text)
    mentions = list(_STAGE_MENTION.finditer(text))
    if re.search("bb?ch", _STAGE_MENTION.sub("", text)):
        return None

    ranges: list[_StageRange] = []
    unpaired_stages: list[tuple[_Bound | None, int]] = []
    previous_bound = None
    prefix_start = 0
    for mention in mentions:
        bound = _find_bound(text[prefix_start : mention.start()], mention["qualifier"])
        prefix_start = mention.end()
        stage = int(mention["start"])
        last_stage = int(mention["later_end"] or mention["end"] or stage)
        if previous_bound == "start" and bound == "end":
            ranges.append((unpaired_stages.pop()[1], last_stage))
        elif mention["end"]:
            ranges.append((stage, last_stage))
        else:
            unpaired_stages.append((bound, stage))
        if mention["second_start"]:
            ranges.append((int(mention["second_start"]), int(mention["second_end"])))
        previous_bound = None if mention["end"] else bound

    for bound, stage in unpaired_stages:
        # A stage inside a stated range only refines it, such as the deadline for one disease.
        if not any(start <= stage <= end for start, end in ranges):
            ranges.append(_complete_range(bound, stage, ranges))
    return ", ".join(map(_format_range, _merge_ranges(ranges))) or None


def parse_phi_days(text: str) -> int | None:
    """Return the pre-harvest interval when `text` states exactly one."""
    return _find_single_number(_PHI_PATTERNS, text)


def parse_max_applications(text: str) -> int | None:
    """Return the number of applications per season when `text` states exactly one."""
    return _find_single_number(_APPLICATION_COUNT_PATTERNS, text)


def _normalize_text(text: str) -> str:
    return " ".join(re.sub("[–—−]", "-", remove_diacritics(text)).split())


def _find_single_number(patterns: tuple[re.Pattern[str], ...], text: str) -> int | None:
    normalized_text = _normalize_text(text)
    numbers = {int(number) for pattern in patterns for number in pattern.findall(normalized_text)}
    return numbers.pop() if len(numbers) == 1 else None


def _find_bound(prefix: str, qualifier: str | None) -> _Bound | None:
    """Return whether the words before a stage make it the start or the end of a range."""
    if qualifier:
        return "end" if qualifier in ("do", "<", "≤") else "start"
    sentence = re.split(r"(?<=[a-z)]{3})\. ", prefix)[-1]
    words = list(_BOUND.finditer(sentence))
    if not words:
        return None
    return "start" if words[-1]["start"] else "end"


def _complete_range(bound: _Bound | None, stage: int, ranges: list[_StageRange]) -> _StageRange:
    if bound == "start":
        return stage, _LAST_STAGE
    if bound == "end":
        return min((start for start, _ in ranges if start <= stage), default=_FIRST_STAGE), stage
    return stage, stage


def _merge_ranges(ranges: list[_StageRange]) -> list[_StageRange]:
    merged: list[_StageRange] = []
    for start, end in sorted(set(ranges)):
        if merged and start <= end and start <= merged[-1][1]:
            merged[-1] = (merged[-1][0], max(end, merged[-1][1]))
        else:
            merged.append((start, end))
    return merged


def _format_range(stage_range: _StageRange) -> str:
    start, end = stage_range
    return f"{start:02}" if start == end else f"{start:02}-{end:02}"
