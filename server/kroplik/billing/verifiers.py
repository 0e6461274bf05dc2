from dataclasses import dataclass

from cryptography import x509

from kroplik.billing.apple import AppleVerifier
from kroplik.billing.errors import StoreUnavailableError
from kroplik.billing.google import GoogleVerifier
from kroplik.billing.google_client import PlayClient, ServiceAccount
from kroplik.billing.schemas import StoreName
from kroplik.billing.settings import BillingSettings
from kroplik.billing.subscription import StoreVerifier


@dataclass(frozen=True)
class StoreVerifiers:
    """The verifiers of the configured stores."""

    apple: StoreVerifier | None = None
    google: StoreVerifier | None = None

    def get_verifier(self, store: StoreName) -> StoreVerifier:
        verifier = self.apple if store == "apple" else self.google
        if verifier is None:
            raise StoreUnavailableError(f"Billing is not configured for store={store}")
        return verifier


def create_store_verifiers(settings: BillingSettings) -> StoreVerifiers:
    apple = google = None
    if certificate_file := settings.apple_root_certificate_file:
        root_certificate = x509.load_der_x509_certificate(certificate_file.read_bytes())
        apple = AppleVerifier(root_certificate, settings.apple_environments)
    if account_file := settings.google_service_account_file:
        service_account = ServiceAccount.model_validate_json(account_file.read_bytes())
        google = GoogleVerifier(PlayClient(service_account))
    return StoreVerifiers(apple, google)
