import re

import typer

from kroplik.mail.mailer import Email


class FakeMailer:
    """Keeps the last email of each recipient in memory, and prints its code."""

    def __init__(self) -> None:
        self._last_emails: dict[str, Email] = {}

    async def send_email(self, email: Email) -> None:
        self._last_emails[email.recipient] = email
        typer.echo(f"Sign-in code for {email.recipient}: {self.find_code(email.recipient)}")

    def find_code(self, recipient: str) -> str | None:
        email = self._last_emails.get(recipient)
        match = re.search(r"\b\d{6}\b", email.body) if email else None
        return match.group() if match else None
