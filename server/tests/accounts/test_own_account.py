import pytest

from tests.factories.credentials import (
    EMAIL,
    PASSWORD,
    create_password_account,
    list_queued_mail,
    read_latest_code,
)
from tests.factories.users import build_auth_headers, create_account, create_auth_headers
from tests.responses import get_error

NEW_EMAIL = "maja.lindqvist@example.com"
PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": "battery staple"}


@pytest.fixture
async def account(database):
    return await create_password_account(database)


@pytest.fixture
async def headers(database, account):
    return await build_auth_headers(database, account)


async def change_email(client, database, headers, email, password=None):
    await client.post(
        "/me/email-codes", json={"email": email, "password": password}, headers=headers
    )
    code = await read_latest_code(database, email)
    return await client.put("/me/email", json={"email": email, "code": code}, headers=headers)


@pytest.mark.parametrize("email", [EMAIL, NEW_EMAIL])
async def test_unconfirmed_email_is_confirmed_or_corrected(client, database, email):
    account = await create_password_account(database, is_confirmed=False)
    headers = await build_auth_headers(database, account)

    await change_email(client, database, headers, email)

    body = (await client.get("/me/account", headers=headers)).json()
    assert (body["email"], body["isEmailConfirmed"]) == (email, True)


async def test_changing_a_confirmed_email_needs_the_password(client, headers):
    response = await client.post("/me/email-codes", json={"email": NEW_EMAIL}, headers=headers)

    assert get_error(response) == (403, "password_required")


async def test_code_confirms_only_the_address_it_was_sent_to(client, database, headers):
    await client.post(
        "/me/email-codes", json={"email": EMAIL, "password": PASSWORD}, headers=headers
    )
    code = await read_latest_code(database, EMAIL)

    response = await client.put(
        "/me/email", json={"email": NEW_EMAIL, "code": code}, headers=headers
    )

    assert get_error(response) == (403, "invalid_code")


async def test_previous_address_is_told_of_a_change(client, database, headers):
    await change_email(client, database, headers, NEW_EMAIL, PASSWORD)

    subjects = [mail.subject for mail in await list_queued_mail(database, EMAIL)]
    assert subjects == ["Your Pacefolk e-mail has changed"]


async def test_email_of_another_account_returns_409(client, database, headers):
    await create_account(database, email=NEW_EMAIL)

    response = await change_email(client, database, headers, NEW_EMAIL, PASSWORD)

    assert get_error(response) == (409, "email_taken")


async def test_password_change_needs_the_current_password(client, headers):
    body = PASSWORD_CHANGE | {"currentPassword": "wrong"}

    response = await client.put("/me/password", json=body, headers=headers)

    assert get_error(response) == (403, "incorrect_password")


async def test_password_change_keeps_only_the_current_session(client, database, account, headers):
    other_headers = await build_auth_headers(database, account)

    await client.put("/me/password", json=PASSWORD_CHANGE, headers=headers)

    responses = [await client.get("/me/account", headers=item) for item in (headers, other_headers)]
    assert [response.status_code for response in responses] == [200, 401]


async def test_account_without_a_password_can_set_one(client, database):
    headers = await build_auth_headers(database, await create_account(database, email=EMAIL))

    await client.put("/me/password", json={"newPassword": PASSWORD}, headers=headers)

    response = await client.post("/sessions", json={"email": EMAIL, "password": PASSWORD})
    assert response.status_code == 201


async def test_sign_out_everywhere_revokes_other_sessions(client, database, account, headers):
    other_headers = await build_auth_headers(database, account)

    await client.delete("/sessions", headers=headers)

    assert (await client.get("/me/account", headers=other_headers)).status_code == 401


async def test_discoverability_is_saved(client, database):
    headers = await create_auth_headers(database, is_discoverable=True)

    await client.put("/me/discoverability", json={"isDiscoverable": False}, headers=headers)

    assert (await client.get("/me/profile", headers=headers)).json()["isDiscoverable"] is False
