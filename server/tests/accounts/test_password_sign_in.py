import asyncio
from datetime import timedelta

import pytest

from pacefolk.accounts.attempts import ATTEMPT_WINDOW
from pacefolk.accounts.credentials import MAX_PASSWORD_ATTEMPT_COUNT
from pacefolk.accounts.sessions import SESSION_LIFETIME
from pacefolk.core.clock import get_current_time
from tests.factories.users import create_auth_headers
from tests.responses import get_error

CREDENTIALS = {"email": "maja@example.com", "password": "correct horse"}
WRONG_CREDENTIALS = CREDENTIALS | {"password": "wrong password"}


@pytest.fixture
async def registered_account(client):
    return (await client.post("/accounts", json=CREDENTIALS)).json()


async def exhaust_attempts(client):
    for _ in range(MAX_PASSWORD_ATTEMPT_COUNT):
        await client.post("/sessions", json=WRONG_CREDENTIALS)


async def test_sign_up_grants_a_session_without_a_profile(client, registered_account):
    headers = {"Authorization": f"Bearer {registered_account['token']}"}

    response = await client.get("/me/profile", headers=headers)

    assert get_error(response) == (403, "profile_required")


async def test_sign_up_returns_409_for_an_email_in_another_case(client, registered_account):
    response = await client.post("/accounts", json=CREDENTIALS | {"email": "Maja@Example.com"})

    assert get_error(response) == (409, "email_taken")


async def test_sign_up_returns_422_for_a_short_password(client):
    response = await client.post("/accounts", json=CREDENTIALS | {"password": "short"})

    assert get_error(response) == (422, "invalid_request")


async def test_sign_in_ignores_email_case_and_surrounding_spaces(client, registered_account):
    response = await client.post("/sessions", json=CREDENTIALS | {"email": " MAJA@example.com "})

    assert response.json()["userId"] == registered_account["userId"]


async def test_sign_in_response_is_equal_for_unknown_email_and_wrong_password(
    client, registered_account
):
    wrong_password = await client.post("/sessions", json=WRONG_CREDENTIALS)
    unknown_email = await client.post("/sessions", json=CREDENTIALS | {"email": "x@example.com"})

    assert get_error(wrong_password) == (403, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_sign_in_returns_429_after_the_attempt_limit(client, registered_account):
    await exhaust_attempts(client)

    response = await client.post("/sessions", json=CREDENTIALS)

    assert get_error(response) == (429, "too_many_attempts")


async def test_sign_in_succeeds_after_the_attempt_window(client, registered_account, time_machine):
    await exhaust_attempts(client)
    time_machine.move_to(get_current_time() + ATTEMPT_WINDOW)

    response = await client.post("/sessions", json=CREDENTIALS)

    assert response.status_code == 201


async def test_concurrent_attempts_do_not_exceed_the_limit(client, registered_account):
    responses = await asyncio.gather(
        *(client.post("/sessions", json=WRONG_CREDENTIALS) for _ in range(25))
    )

    assert [response.status_code for response in responses].count(403) == MAX_PASSWORD_ATTEMPT_COUNT


async def test_sign_out_revokes_the_token(client, database):
    headers = await create_auth_headers(database)

    await client.delete("/sessions/current", headers=headers)

    assert get_error(await client.get("/me/profile", headers=headers)) == (401, "unauthenticated")


async def test_token_that_expires_after_its_first_use_returns_401(client, database, time_machine):
    headers = await create_auth_headers(database)
    await client.get("/me/profile", headers=headers)
    time_machine.move_to(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1))

    assert get_error(await client.get("/me/profile", headers=headers)) == (401, "unauthenticated")


async def test_expired_token_returns_401(client, database, time_machine):
    headers = await create_auth_headers(database)
    time_machine.move_to(get_current_time() + SESSION_LIFETIME + timedelta(seconds=1))

    assert get_error(await client.get("/me/profile", headers=headers)) == (401, "unauthenticated")
