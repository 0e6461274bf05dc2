from kroplik.auth.schemas import Language
from kroplik.mail.mailer import Email

SUBJECTS: dict[Language, str] = {
    "pl": "{code} to Twój kod logowania do Kroplika",
    "en": "{code} is your Kroplik sign-in code",
}
BODIES: dict[Language, str] = {
    "pl": (
        "Dzień dobry,\n\n"
        "Twój kod logowania do Kroplika: {code}\n\n"
        "Kod jest ważny przez 10 minut i działa tylko raz. Nikomu go nie podawaj.\n"
        "Jeśli to nie Ty próbujesz się zalogować, zignoruj tę wiadomość.\n\n"
        "Kroplik, dziennik oprysków\n"
    ),
    "en": (
        "Hello,\n\n"
        "Your Kroplik sign-in code: {code}\n\n"
        "The code is valid for 10 minutes and works once. Do not share it with anyone.\n"
        "If you are not trying to sign in, ignore this message.\n\n"
        "Kroplik, the spray logbook\n"
    ),
}


def build_code_email(recipient: str, code: str, language: Language) -> Email:
    return Email(
        recipient=recipient,
        subject=SUBJECTS[language].format(code=code),
        body=BODIES[language].format(code=code),
    )
