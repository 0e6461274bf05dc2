def register_token(device, token):
    response = device.post("/push-token", json={"token": token, "platform": "android"})
    assert response.status_code == 204


def list_tokens(connection):
    return connection.execute("SELECT token, account_id::text FROM push_tokens").fetchall()


def test_a_new_token_replaces_the_devices_previous_one(device, connection):
    register_token(device, "first")

    register_token(device, "second")

    assert list_tokens(connection) == [("second", device.user_id)]


def test_a_token_moves_to_the_account_that_registered_it_last(device, sign_in, connection):
    next_user = sign_in("next@example.com")
    register_token(device, "shared-phone")

    register_token(next_user, "shared-phone")

    assert list_tokens(connection) == [("shared-phone", next_user.user_id)]


def test_sign_out_removes_the_token(device, connection):
    register_token(device, "first")

    device.post("/auth/sign-out")

    assert list_tokens(connection) == []


def test_refuses_an_overlong_token(device):
    response = device.post("/push-token", json={"token": "x" * 2001, "platform": "ios"})

    assert response.status_code == 422
