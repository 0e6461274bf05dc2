from functools import partial

import pytest

from dev.farms.generated import generate_farm
from dev.seed import Login, seed_login
from kroplik.core.database import run_job

NEW_ACCOUNT = "account_id = '00000000-0000-0000-0000-000000000001'"


@pytest.fixture
def explain(settings, connection):
    """Plans a query with statistics that know only one other account."""
    login = Login("large@example.com", "large farm", partial(generate_farm, 1000))
    run_job(partial(seed_login, login=login), settings)
    connection.execute("ANALYZE entries")
    return lambda query: connection.execute(f"EXPLAIN {query}").fetchone()[0]


@pytest.mark.parametrize(
    ("condition", "expected_index"),
    [
        ("id = '00000000-0000-0000-0000-000000000002'", "pk_entries"),
        ("changed_at > '2026-01-01' ORDER BY changed_at", "ix_entries_account_id_changed_at"),
    ],
)
def test_a_new_account_uses_the_index_meant_for_the_query(explain, condition, expected_index):
    assert expected_index in explain(f"SELECT * FROM entries WHERE {NEW_ACCOUNT} AND {condition}")
