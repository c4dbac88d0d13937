from uuid import uuid4

import pytest

from dev.fake_identity_issuer import CLIENT_IDS, FakeIdentityIssuer
from pacefolk.accounts.identity_tokens import MIN_KEY_REFETCH_INTERVAL, create_identity_verifiers
from pacefolk.core.clock import get_current_time
from tests.factories.credentials import EMAIL, PASSWORD, create_password_account
from tests.responses import get_error


@pytest.fixture
def issuer(app):
    issuer = FakeIdentityIssuer()
    issuer.install(app)
    yield issuer
    app.dependency_overrides.clear()


def build_credential(issuer, provider="google", **claims):
    nonce = uuid4().hex
    id_token = issuer.sign_token(provider, EMAIL, nonce, **claims)
    return {"provider": provider, "idToken": id_token, "nonce": nonce}


async def sign_in(client, credential):
    return await client.post("/sessions/provider", json=credential)


@pytest.mark.parametrize("provider", ["google", "apple"])
async def test_first_sign_in_creates_a_confirmed_account(client, issuer, provider):
    grant = (await sign_in(client, build_credential(issuer, provider))).json()

    response = await client.get(
        "/me/account", headers={"Authorization": f"Bearer {grant['token']}"}
    )

    assert (response.json()["isEmailConfirmed"], response.json()["providers"]) == (True, [provider])


async def test_subject_identifies_the_account_after_an_email_change(client, issuer):
    first_response = await sign_in(client, build_credential(issuer))

    second_response = await sign_in(client, build_credential(issuer, email="new@example.com"))

    assert second_response.json()["userId"] == first_response.json()["userId"]


async def test_verified_email_links_a_confirmed_account(client, database, issuer):
    account = await create_password_account(database)

    response = await sign_in(client, build_credential(issuer, email=EMAIL.upper()))

    assert response.json()["userId"] == str(account.id)


async def test_unconfirmed_account_needs_its_password(client, database, issuer):
    await create_password_account(database, is_confirmed=False)

    response = await sign_in(client, build_credential(issuer))

    assert get_error(response) == (403, "password_required")


async def test_token_stays_valid_while_the_password_is_requested(client, database, issuer):
    account = await create_password_account(database, is_confirmed=False)
    credential = build_credential(issuer)
    await sign_in(client, credential)

    response = await sign_in(client, credential | {"password": PASSWORD})

    assert response.json()["userId"] == str(account.id)


async def test_authorized_party_can_be_another_platform(client, issuer):
    response = await sign_in(client, build_credential(issuer, azp=CLIENT_IDS[1]))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.invalid/apple"},
        {"aud": "another-app"},
        {"azp": "another-app"},
        {"exp": 1_600_000_000},
        {"nonce": "another-nonce"},
        {"nonce": None},
        {"email_verified": False},
        {"email_verified": "false"},
    ],
    ids=str,
)
async def test_invalid_claim_is_refused(client, issuer, claims):
    response = await sign_in(client, build_credential(issuer, **claims))

    assert get_error(response) == (403, "invalid_identity_token")


async def test_signature_of_another_token_is_refused(client, issuer):
    credential = build_credential(issuer)
    signed_content = credential["idToken"].rpartition(".")[0]
    other_signature = build_credential(issuer)["idToken"].rpartition(".")[2]

    response = await sign_in(
        client, credential | {"idToken": f"{signed_content}.{other_signature}"}
    )

    assert get_error(response) == (403, "invalid_identity_token")


@pytest.mark.parametrize(
    "id_token", ["text", "a.b.c", "é.é.é", "e30.e30.", "W10.e30.e30", "MQ.e30.e30"]
)
async def test_malformed_token_is_refused(client, issuer, id_token):
    response = await sign_in(client, build_credential(issuer) | {"idToken": id_token})

    assert get_error(response) == (403, "invalid_identity_token")


async def test_token_works_once(client, issuer):
    credential = build_credential(issuer)
    await sign_in(client, credential)

    assert get_error(await sign_in(client, credential)) == (403, "invalid_identity_token")


async def test_keys_are_cached(client, issuer):
    for _ in range(2):
        await sign_in(client, build_credential(issuer))

    assert issuer.key_request_count == 1


async def test_unknown_key_id_refetches_the_keys(client, issuer, time_machine):
    await sign_in(client, build_credential(issuer))
    issuer.rotate_key()
    time_machine.move_to(get_current_time() + MIN_KEY_REFETCH_INTERVAL)

    assert (await sign_in(client, build_credential(issuer))).status_code == 201


async def test_unavailable_issuer_returns_503(client, issuer):
    issuer.is_available = False

    assert get_error(await sign_in(client, build_credential(issuer))) == (
        503,
        "service_unavailable",
    )


async def test_provider_without_client_ids_is_refused(client):
    response = await sign_in(client, build_credential(FakeIdentityIssuer()))

    assert get_error(response) == (403, "provider_not_configured")


def test_only_providers_with_client_ids_are_offered(settings):
    google_settings = settings.model_copy(update={"google_client_ids": ("ios",)})

    assert list(create_identity_verifiers(google_settings)) == ["google"]
