import asyncio
import logging
import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

from kroplik.settings import SmtpSettings

# Below the app's request timeout of 10 seconds.
SMTP_TIMEOUT_SECONDS = 8

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """The email was not accepted for delivery."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Send `email`, or raise MailError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    async def send_email(self, email: Email) -> None:
        try:
            await asyncio.to_thread(self._send_message, self._build_message(email))
        except OSError as error:
            logger.exception("The SMTP server did not accept an email")
            raise MailError from error

    def _build_message(self, email: Email) -> EmailMessage:
        sender = self._settings.smtp_sender
        message = EmailMessage()
        message["From"] = formataddr(("Kroplik", sender))
        message["To"] = email.recipient
        message["Subject"] = email.subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
        message.set_content(email.body, cte="quoted-printable")
        return message

    def _connect(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _send_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._connect() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=self._tls_context)
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)
