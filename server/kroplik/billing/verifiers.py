from dataclasses import dataclass


@dataclass(frozen=True)
class StoreVerifiers:
    """The verifiers of the configured stores."""
