import pytest


@pytest.fixture(autouse=True)
def delete_subscriptions(connection):
    connection.execute("DELETE FROM store_subscriptions")
