from collections.abc import Mapping
from typing import Protocol


class LabelSource(Protocol):
    """Both methods raise DownloadError."""

    async def find_label_urls(self, product_names: Mapping[str, str]) -> dict[str, str]:
        """Return the label URL per register id; `product_names` maps register ids to names."""

    async def fetch_label(self, url: str) -> bytes:
        """Return the PDF at a URL that `find_label_urls` returned."""
