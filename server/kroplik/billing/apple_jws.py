"""Verification of the JWS in which the App Store signs transactions and notifications."""

from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel, Field

from kroplik.billing.errors import InvalidProofError
from kroplik.core.schemas import Schema

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedPayload(Schema):
    # Apple sends milliseconds since the epoch, which pydantic reads as such.
    signed_date: AwareDatetime


class JwsHeader(BaseModel):
    x5c: list[str] = Field(min_length=3, max_length=3)


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def check_validity_period(certificate: x509.Certificate, instant: datetime) -> None:
    if not certificate.not_valid_before_utc <= instant <= certificate.not_valid_after_utc:
        raise InvalidProofError(f"A certificate was not valid at signedDate={instant.isoformat()}")


def decode_signed_payload(
    jws: str, payload_type: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    """Return the payload of `jws`, or raise InvalidProofError."""
    try:
        header = JwsHeader.model_validate(jwt.get_unverified_header(jws))
        # The sender chooses x5c[2], so the chain is verified against root_certificate instead.
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(text)) for text in header.x5c[:2]
        )
        intermediate.verify_directly_issued_by(root_certificate)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        leaf.extensions.get_extension_for_oid(LEAF_OID)
        if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
            raise InvalidProofError("x5c[1] is not a certificate authority")

        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidProofError("x5c[0] has no elliptic curve key")
        payload = payload_type.model_validate(jwt.decode(jws, public_key, algorithms=["ES256"]))
    except VERIFICATION_ERRORS as error:
        raise InvalidProofError(f"The JWS failed verification: {type(error).__name__}") from error

    for certificate in (leaf, intermediate, root_certificate):
        check_validity_period(certificate, payload.signed_date)
    return payload
