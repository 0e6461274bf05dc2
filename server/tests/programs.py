"""Real servers on free loopback ports. A test is skipped when its program is not installed."""

import email.policy
import mailbox
import os
import re
import shutil
import signal
import subprocess
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from pathlib import Path
from tempfile import TemporaryDirectory

import psycopg
import pytest
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec

from dev.processes import LOOPBACK, SERVER_DIRECTORY, Process, find_free_port, is_port_open

NGINX_TEMPLATE_PATH = SERVER_DIRECTORY.parent / "deploy" / "nginx.conf.template"
# Debian keeps these programs outside PATH.
EXTRA_DIRECTORIES = [*sorted(Path("/usr/lib/postgresql").glob("*/bin"), reverse=True), "/usr/sbin"]


def find_program(name):
    search_path = os.pathsep.join([os.environ["PATH"], *map(str, EXTRA_DIRECTORIES)])
    return shutil.which(name, path=search_path) or pytest.skip(f"{name} is not installed")


def write_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1, and return its path and the key's."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=Kroplik test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(LOOPBACK))]), False)
        .sign(key, hashes.SHA256())
    )
    certificate_path, key_path = directory / "fullchain.pem", directory / "privkey.pem"
    pem = serialization.Encoding.PEM
    certificate_path.write_bytes(certificate.public_bytes(pem))
    key_path.write_bytes(
        key.private_bytes(pem, serialization.PrivateFormat.PKCS8, serialization.NoEncryption())
    )
    return certificate_path, key_path


class SmtpProcess(Process):
    """aiosmtpd, delivering to a Maildir."""

    def __init__(self, directory, options=()):
        self.port = find_free_port()
        self._maildir = mailbox.Maildir(directory / "maildir")
        arguments = [find_program("aiosmtpd"), "--nosetuid", "--listen", f"{LOOPBACK}:{self.port}"]
        super().__init__(
            [*arguments, *options, "--class", "aiosmtpd.handlers.Mailbox", directory / "maildir"],
            directory / "smtp.log",
            is_ready=lambda: is_port_open(self.port),
        )

    def take_message(self):
        """Remove and return the only delivered message."""
        [key] = self._maildir.keys()
        message = email.message_from_bytes(
            self._maildir.get_bytes(key), policy=email.policy.default
        )
        self._maildir.remove(key)
        return message

    def take_code(self, _recipient):
        return re.search(r"\d{6}", self.take_message().get_content()).group()


class RedisProcess(Process):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://{LOOPBACK}:{port}/0"
        super().__init__(
            [find_program("redis-server"), "--bind", LOOPBACK, "--port", port, "--save", ""],
            directory / "redis.log",
            is_ready=lambda: is_port_open(port),
        )


class NginxProcess(Process):
    """nginx with the production template, serving `directory / "web"`."""

    def __init__(self, directory, api_port):
        self.http_port, self.https_port = find_free_port(), find_free_port()
        self.certificate_path, _ = write_certificate(directory)
        self.access_log_path = directory / "access.log"
        variables = {
            "KROPLIK_API_ADDRESS": f"{LOOPBACK}:{api_port}",
            "KROPLIK_HTTP_LISTEN": f"{LOOPBACK}:{self.http_port}",
            "KROPLIK_HTTPS_LISTEN": f"{LOOPBACK}:{self.https_port}",
            "KROPLIK_TLS_DIRECTORY": directory,
            "KROPLIK_WEB_ROOT": directory / "web",
            "KROPLIK_ACCESS_LOG": self.access_log_path,
        }
        site = re.sub(
            r"\$\{(\w+)\}", lambda match: str(variables[match[1]]), NGINX_TEMPLATE_PATH.read_text()
        )
        temporary_paths = "".join(
            f"{name}_temp_path {directory / name};"
            for name in ("client_body", "proxy", "fastcgi", "uwsgi", "scgi")
        )
        config_path = directory / "nginx.conf"
        config_path.write_text(
            f"daemon off; master_process off; pid {directory / 'nginx.pid'}; error_log stderr;"
            "events {} http { default_type application/octet-stream;"
            "types { text/html html; text/css css; application/javascript js; }"
            f"{temporary_paths}\n{site}}}"
        )
        super().__init__(
            [find_program("nginx"), "-e", "stderr", "-c", config_path],
            directory / "nginx.log",
            is_ready=lambda: is_port_open(self.https_port),
        )


class PostgresProcess(Process):
    def __init__(self, directory):
        # PostgreSQL refuses to run as root.
        user = "nobody" if os.geteuid() == 0 else None
        if user:
            shutil.chown(directory, user)
        data_directory, port = directory / "data", find_free_port()
        initdb = [find_program("initdb"), "--no-sync", "--auth=trust", "--username=kroplik"]
        subprocess.run(
            [*initdb, "--encoding=UTF8", "--locale=C", data_directory],
            cwd=directory,
            user=user,
            check=True,
            capture_output=True,
        )
        self.url = f"postgresql://kroplik@{LOOPBACK}:{port}/postgres"
        super().__init__(
            [find_program("postgres"), "-D", data_directory, "-h", LOOPBACK, "-p", port, "-k", ""],
            directory / "postgres.log",
            is_ready=self._accepts_connections,
            user=user,
        )

    def _accepts_connections(self):
        try:
            psycopg.connect(self.url).close()
        except psycopg.OperationalError:
            return False
        return True

    def stop(self, stop_signal=signal.SIGQUIT):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        super().stop(stop_signal)


@contextmanager
def run_postgres():
    # pytest's own temporary directories are closed to other users.
    with TemporaryDirectory() as directory, PostgresProcess(Path(directory)) as postgres:
        yield postgres
