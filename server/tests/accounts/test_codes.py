import asyncio

import pytest
from sqlalchemy import select

from pacefolk.accounts.codes import CODE_LIFETIME, MAX_CODE_ATTEMPT_COUNT, MAX_CODE_REQUEST_COUNT
from pacefolk.accounts.models import VerificationCode
from pacefolk.core.clock import get_current_time
from tests.factories.credentials import (
    EMAIL,
    PASSWORD,
    build_incorrect_code,
    create_password_account,
    read_latest_code,
)
from tests.factories.users import build_auth_headers
from tests.responses import get_error

UNKNOWN_EMAIL = "unknown@example.com"
NEW_PASSWORD = "battery staple"


@pytest.fixture
async def account(database):
    return await create_password_account(database)


async def request_code(client, email=EMAIL, purpose="sign_in"):
    return await client.post("/codes", json={"email": email, "purpose": purpose})


async def receive_code(client, database, purpose="sign_in"):
    await request_code(client, purpose=purpose)
    return await read_latest_code(database, EMAIL)


async def sign_in(client, code, **overrides):
    return await client.post("/sessions/code", json={"email": EMAIL, "code": code} | overrides)


async def reset_password(client, code):
    return await client.post(
        "/password-resets", json={"email": EMAIL, "code": code, "newPassword": NEW_PASSWORD}
    )


async def test_code_signs_in(client, database, account):
    response = await sign_in(
        client, await receive_code(client, database), email=" Maja@Example.com"
    )

    assert response.json()["userId"] == str(account.id)


async def test_code_is_stored_hashed(client, database, account):
    code = await receive_code(client, database)

    [code_hash] = await database.fetch_all(select(VerificationCode.code_hash))

    assert code not in code_hash


async def test_concurrent_requests_use_a_code_once(client, database, account):
    code = await receive_code(client, database)

    responses = await asyncio.gather(sign_in(client, code), sign_in(client, code))

    assert sorted(response.status_code for response in responses) == [201, 403]


async def test_code_expires(client, database, account, time_machine):
    code = await receive_code(client, database)
    time_machine.move_to(get_current_time() + CODE_LIFETIME)

    assert get_error(await sign_in(client, code)) == (403, "invalid_code")


async def test_correct_code_is_refused_after_the_attempt_limit(client, database, account):
    code = await receive_code(client, database)
    for _ in range(MAX_CODE_ATTEMPT_COUNT):
        await sign_in(client, build_incorrect_code(code))

    assert get_error(await sign_in(client, code)) == (429, "too_many_attempts")


async def test_sign_in_code_does_not_reset_the_password(client, database, account):
    response = await reset_password(client, await receive_code(client, database))

    assert get_error(response) == (403, "invalid_code")


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
async def test_code_requests_do_not_reveal_an_account(client, account, email):
    responses = [await request_code(client, email) for _ in range(MAX_CODE_REQUEST_COUNT + 1)]

    expected_statuses = [204] * MAX_CODE_REQUEST_COUNT + [429]
    assert [response.status_code for response in responses] == expected_statuses


async def test_incorrect_code_does_not_reveal_an_account(client, database):
    await create_password_account(database, is_confirmed=False)
    code = build_incorrect_code(await receive_code(client, database))

    known_response = await sign_in(client, code)
    unknown_response = await sign_in(client, code, email=UNKNOWN_EMAIL)

    assert known_response.json() == unknown_response.json()


@pytest.mark.parametrize(
    ("password", "expected_code"), [(None, "password_required"), ("wrong", "incorrect_password")]
)
async def test_unconfirmed_account_needs_its_password(client, database, password, expected_code):
    await create_password_account(database, is_confirmed=False)

    response = await sign_in(client, await receive_code(client, database), password=password)

    assert get_error(response) == (403, expected_code)


async def test_code_stays_valid_while_the_password_is_requested(client, database):
    await create_password_account(database, is_confirmed=False)
    code = await receive_code(client, database)
    await sign_in(client, code)

    assert (await sign_in(client, code, password=PASSWORD)).status_code == 201


async def test_reset_sets_the_new_password(client, database, account):
    await reset_password(client, await receive_code(client, database, "reset_password"))

    response = await client.post("/sessions", json={"email": EMAIL, "password": NEW_PASSWORD})

    assert response.status_code == 201


async def test_reset_revokes_every_session(client, database, account):
    headers = await build_auth_headers(database, account)

    await reset_password(client, await receive_code(client, database, "reset_password"))

    assert (await client.get("/me/account", headers=headers)).status_code == 401
