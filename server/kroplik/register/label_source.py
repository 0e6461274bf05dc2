from typing import Protocol


class LabelSource(Protocol):
    async def fetch_label(self, url: str) -> bytes: ...
