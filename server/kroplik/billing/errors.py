from kroplik.core.errors import ApiError


class InvalidProofError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(422, "invalid_purchase", message)


class PurchasePendingError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "purchase_pending", "The purchase has not been paid")


class PurchaseOwnerError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            409, "purchase_of_other_account", "The purchase is bound to another account"
        )


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)
