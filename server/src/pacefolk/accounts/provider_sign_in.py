"""Sign-in with Google or Apple. The provider and its subject identify the account."""

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.credentials import claim_account, record_password_attempt
from pacefolk.accounts.identity_tokens import IdentityVerifiers, VerifiedIdentity, hash_nonce
from pacefolk.accounts.models import Account, AccountIdentity, UsedIdentityToken
from pacefolk.accounts.schemas import ProviderSignInInput, SessionGrant
from pacefolk.accounts.sessions import create_session
from pacefolk.core.clock import get_current_time
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ForbiddenError
from pacefolk.core.settings import Settings


async def consume_token(session: AsyncSession, identity: VerifiedIdentity) -> None:
    """Record the token's use, or raise if it is a replay."""
    nonce_hash = await session.scalar(
        insert(UsedIdentityToken)
        .values(nonce_hash=hash_nonce(identity.nonce), expires_at=identity.accepted_until)
        .on_conflict_do_nothing()
        .returning(UsedIdentityToken.nonce_hash)
    )
    if nonce_hash is None:
        raise ForbiddenError("idToken has already been used", ErrorCode.INVALID_IDENTITY_TOKEN)


async def link_identity(
    session: AsyncSession, identity: VerifiedIdentity, body: ProviderSignInInput
) -> Account:
    """Link identity to the account of its e-mail, which is created if it does not exist."""
    if identity.email is None:
        raise ForbiddenError("idToken has no verified email", ErrorCode.INVALID_IDENTITY_TOKEN)
    # The no-op update locks and returns an existing row.
    result = await session.execute(
        insert(Account)
        .values(email=identity.email, email_confirmed_at=get_current_time())
        .on_conflict_do_update(index_elements=[Account.email], set_={"email": identity.email})
        .returning(Account)
    )
    account = result.scalar_one()
    await claim_account(session, account, body.password)
    await session.execute(
        insert(AccountIdentity)
        .values(provider=body.provider, subject=identity.subject, account_id=account.id)
        .on_conflict_do_nothing()
    )
    return account


async def sign_in_with_provider(
    session: AsyncSession,
    session_factory: SessionFactory,
    settings: Settings,
    verifiers: IdentityVerifiers,
    body: ProviderSignInInput,
) -> SessionGrant:
    if body.provider not in verifiers:
        raise ForbiddenError(
            f"provider={body.provider} has no client ids", ErrorCode.PROVIDER_NOT_CONFIGURED
        )
    identity = await verifiers[body.provider].verify_token(body.id_token, body.nonce)
    if body.password is not None and identity.email is not None:
        await record_password_attempt(session_factory, identity.email)
    await consume_token(session, identity)
    link = await session.get(AccountIdentity, (body.provider, identity.subject))
    account_id = link.account_id if link else (await link_identity(session, identity, body)).id
    return await create_session(session, settings, account_id)
