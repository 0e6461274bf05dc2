"""A generated certificate chain that signs payloads as the App Store does."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

NOW = datetime.now(UTC).replace(microsecond=0)


def add_days(day_count):
    return NOW + timedelta(days=day_count)


def to_epoch_ms(day_count):
    return int(add_days(day_count).timestamp() * 1000)


@dataclass
class Issuer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate


def issue_certificate(name, issuer=None, *, oid=None, is_authority=True, expiry_day=1000):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
    builder = x509.CertificateBuilder(
        issuer_name=issuer.certificate.subject if issuer else subject,
        subject_name=subject,
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=add_days(-1000).replace(tzinfo=None),
        not_valid_after=add_days(expiry_day).replace(tzinfo=None),
    ).add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Issuer(key, builder.sign(issuer.key if issuer else key, hashes.SHA256()))


class AppleSigner:
    def __init__(
        self,
        root,
        *,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        is_intermediate_authority=True,
        leaf_expiry_day=1000,
    ):
        intermediate = issue_certificate(
            "Intermediate", root, oid=intermediate_oid, is_authority=is_intermediate_authority
        )
        leaf = issue_certificate(
            "Leaf", intermediate, oid=leaf_oid, is_authority=False, expiry_day=leaf_expiry_day
        )
        self.key = leaf.key
        self.x5c = [
            b64encode(issuer.certificate.public_bytes(Encoding.DER)).decode()
            for issuer in (leaf, intermediate, root)
        ]

    def sign_payload(self, **payload):
        payload = {"signedDate": to_epoch_ms(-10), **payload}
        return jwt.encode(payload, self.key, algorithm="ES256", headers={"x5c": self.x5c})

    def sign_transaction(self, account_id, **overrides):
        """Return a purchase made 10 days ago that expires in 355 days."""
        transaction = {
            "bundleId": "pl.kroplik.app",
            "environment": "Production",
            "productId": "kroplik_yearly",
            "originalTransactionId": "2000000001",
            "purchaseDate": to_epoch_ms(-10),
            "expiresDate": to_epoch_ms(355),
            "appAccountToken": account_id,
        }
        return self.sign_payload(**transaction | overrides)
