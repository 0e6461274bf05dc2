import os
from pathlib import Path

import pytest
from typer.testing import CliRunner

from kroplik.register.cli import app
from kroplik.register.ministry_files import read_edition
from tests.register.factories import write_edition
from tests.register.ministry_server import run_ministry_server


@pytest.fixture
def empty_register(connection):
    statement = "TRUNCATE register_edition, register_products, register_uses, register_labels"
    connection.execute(statement)
    yield
    connection.execute(statement)


@pytest.fixture
def run_command(database_url, empty_register):
    def run(*arguments, **environment):
        environment = {"DATABASE_URL": database_url, "MINISTRY_URL": None, **environment}
        return CliRunner().invoke(
            app, list(map(str, arguments)), env=environment, catch_exceptions=False
        )

    return run


@pytest.fixture
def import_rows(run_command, tmp_path):
    def run(product_rows=None, use_rows=None):
        result = run_command("import", write_edition(tmp_path, product_rows, use_rows))
        assert result.exit_code == 0, result.output
        return result.output

    return run


@pytest.fixture
def search(device):
    return lambda **parameters: device.get("/register", params=parameters).raise_for_status().json()


@pytest.fixture
def get_product(device, search):
    def get(name):
        register_id = search(q=name)["items"][0]["registerId"]
        return device.get(f"/register/{register_id}").raise_for_status().json()

    return get


@pytest.fixture(scope="session")
def official_directory():
    if not os.environ.get("REGISTER_SOURCE_DIRECTORY"):
        pytest.skip("REGISTER_SOURCE_DIRECTORY does not name a directory of the ministry's files")
    return Path(os.environ.get("INIT_CWD", ""), os.environ["REGISTER_SOURCE_DIRECTORY"]).resolve()


@pytest.fixture(scope="session")
def official_edition(official_directory):
    edition, _ = read_edition(official_directory, lambda message: None)
    return edition


@pytest.fixture
def ministry(tmp_path):
    with run_ministry_server() as server:
        server.publish_edition(write_edition(tmp_path))
        yield server
