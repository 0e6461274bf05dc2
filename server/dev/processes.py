"""Child processes on loopback ports, for the production tests and the benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from pathlib import Path
from typing import Self

import httpx

SERVER_DIRECTORY = Path(__file__).parents[1]
LOOPBACK = "127.0.0.1"
STOP_TIMEOUT_SECONDS = 15


def find_free_port() -> int:
    with socket.create_server((LOOPBACK, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex((LOOPBACK, port)) == 0


def is_healthy(api_url: str) -> bool:
    try:
        return httpx.get(f"{api_url}/health", trust_env=False).is_success
    except httpx.TransportError:
        return False


def wait_until(condition: Callable[[], object], timeout_seconds: float = 60) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met within {timeout_seconds} seconds")
        time.sleep(0.05)


class Process:
    """A restartable command in its own process group, with its output in `log_path`.

    It runs in the directory of `log_path` and inherits no variable but PATH,
    so a developer's own settings cannot reach it.
    """

    def __init__(
        self,
        arguments: Sequence[object],
        log_path: Path,
        *,
        environment: Mapping[str, object] | None = None,
        is_ready: Callable[[], bool] = lambda: True,
        user: str | None = None,
    ) -> None:
        self.log_path = log_path
        self._arguments = [str(argument) for argument in arguments]
        self._environment = {"PATH": os.environ["PATH"], "PYTHONPATH": str(SERVER_DIRECTORY)} | {
            name: str(value) for name, value in (environment or {}).items()
        }
        self._is_ready = is_ready
        self._user = user

    def start(self) -> None:
        with self.log_path.open("ab") as log_file:
            self.child = subprocess.Popen(
                self._arguments,
                cwd=self.log_path.parent,
                env=self._environment,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
                user=self._user,
            )
        try:
            wait_until(lambda: self.child.poll() is not None or self._is_ready())
        except TimeoutError:
            self.kill()
        if self.child.poll() is not None:
            raise RuntimeError(f"{self._arguments} did not start:\n{self.read_log()}")

    def stop(self, stop_signal: signal.Signals = signal.SIGTERM) -> None:
        if self.child.poll() is None:
            self.child.send_signal(stop_signal)
            try:
                self.child.wait(STOP_TIMEOUT_SECONDS)
            except subprocess.TimeoutExpired:
                self.kill()

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.child.pid, signal.SIGKILL)
        self.child.wait()

    def read_log(self) -> str:
        return self.log_path.read_text(encoding="utf-8")

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *_: object) -> None:
        self.stop()


class ApiProcess(Process):
    """The production API, `python -m kroplik serve`."""

    def __init__(self, log_directory: Path, environment: Mapping[str, object]) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK}:{self.port}"
        super().__init__(
            [sys.executable, "-m", "kroplik", "serve"],
            log_directory / f"api-{self.port}.log",
            environment={"API_WORKER_COUNT": 1, **environment, "API_PORT": self.port},
            is_ready=lambda: is_healthy(self.url),
        )
