from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from kroplik.app import create_app
from kroplik.mail.mailer import SmtpMailer
from kroplik.settings import SmtpSettings
from tests.device import sign_in_device
from tests.programs import SmtpProcess, write_certificate

EMAIL = "grower@example.com"
TLS_OPTIONS = {"starttls": ("--tlscert", "--tlskey"), "tls": ("--smtpscert", "--smtpskey")}


@pytest.fixture
def create_client(settings, services):
    def create(smtp, security="none", **smtp_fields):
        smtp_settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=smtp.port,
            smtp_security=security,
            smtp_sender="kod@example.com",
            **smtp_fields,
        )
        return TestClient(create_app(settings, replace(services, mailer=SmtpMailer(smtp_settings))))

    return create


@pytest.fixture
def smtp(tmp_path):
    with SmtpProcess(tmp_path) as smtp:
        yield smtp


@pytest.fixture
def client(create_client, smtp):
    with create_client(smtp) as client:
        yield client


def create_tls_server(directory, security):
    certificate_path, key_path = write_certificate(directory)
    certificate_option, key_option = TLS_OPTIONS[security]
    return SmtpProcess(directory, [certificate_option, certificate_path, key_option, key_path])


def request_code(client, **fields):
    return client.post("/auth/code", json={"email": EMAIL, **fields})


@pytest.mark.parametrize(
    ("language", "expected_subject", "expected_sentence"),
    [
        ("pl", "to Twój kod logowania do Kroplika", "Kod jest ważny przez 10 minut"),
        (None, "to Twój kod logowania do Kroplika", "Kod jest ważny przez 10 minut"),
        ("en", "is your Kroplik sign-in code", "The code is valid for 10 minutes"),
    ],
)
def test_writes_in_the_users_language(client, smtp, language, expected_subject, expected_sentence):
    request_code(client, language=language)

    message = smtp.take_message()
    assert message["Subject"][7:] == expected_subject
    assert expected_sentence in message.get_content()


def test_addresses_the_message(client, smtp):
    request_code(client)

    message = smtp.take_message()
    assert (message["From"], message["X-RcptTo"]) == ("Kroplik <kod@example.com>", EMAIL)


@pytest.mark.parametrize("security", TLS_OPTIONS)
def test_a_code_sent_over_tls_signs_in(create_client, tmp_path, monkeypatch, security):
    with create_tls_server(tmp_path, security) as smtp:
        monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "fullchain.pem"))
        with create_client(smtp, security) as client:
            device = sign_in_device(client, smtp.take_code, EMAIL)

            assert device.get("/sync").status_code == 200


def test_refuses_an_untrusted_certificate(create_client, tmp_path):
    with create_tls_server(tmp_path, "starttls") as smtp, create_client(smtp, "starttls") as client:
        assert request_code(client).json()["code"] == "mail_unavailable"


def test_reports_a_refused_login(create_client, smtp):
    with create_client(smtp, smtp_username="kroplik", smtp_password="wrong") as client:
        assert request_code(client).json()["code"] == "mail_unavailable"


def test_an_outage_does_not_use_up_the_rate_limit(client, smtp):
    smtp.stop()
    statuses = [request_code(client).status_code for _ in range(6)]

    smtp.start()

    assert [*statuses, request_code(client).status_code] == [503] * 6 + [200]
