from typing import Annotated, Literal

from pydantic import StringConstraints

from kroplik.core.schemas import Schema

Platform = Literal["ios", "android", "web"]


class PushToken(Schema):
    # Printable ASCII, short enough for a B-tree index entry.
    token: Annotated[str, StringConstraints(max_length=2000, pattern=r"^[ -~]+$")]
    platform: Platform
