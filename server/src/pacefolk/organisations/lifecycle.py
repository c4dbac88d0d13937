"""Creates, edits and deletes an organisation."""

from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ConflictError, InvalidRequestError
from pacefolk.core.geography import compute_distance_m
from pacefolk.core.idempotency import lock_new_id
from pacefolk.follows.service import follow_organisation
from pacefolk.media.models import MediaKind
from pacefolk.media.service import require_own_media
from pacefolk.organisations.models import Organisation, OrganisationManager
from pacefolk.organisations.permissions import lock_managed_organisation
from pacefolk.organisations.schemas import OrganisationCreation, OrganisationInput
from pacefolk.organisations.succession import delete_organisation
from pacefolk.organisations.verification import revoke_verification
from pacefolk.subscriptions.access import has_plan_for_another_kind
from pacefolk.towns.service import get_town
from pacefolk.users.models import User

MAX_DISTANCE_FROM_TOWN_M = 50_000


async def build_organisation_values(
    session: AsyncSession, body: OrganisationInput
) -> dict[str, Any]:
    town = await get_town(session, body.town_id)
    point = body.position or town
    if compute_distance_m(point, town) > MAX_DISTANCE_FROM_TOWN_M:
        raise InvalidRequestError(
            f"position is more than {MAX_DISTANCE_FROM_TOWN_M} m from town_id={town.id}"
        )
    return body.model_dump(exclude={"position"}) | {
        "activities": list(dict.fromkeys(body.activities)),
        "town_name": town.name,
        "address": body.position.label if body.position else None,
        "lat": point.lat,
        "lng": point.lng,
    }


async def create_organisation(
    session: AsyncSession, viewer: User, body: OrganisationCreation
) -> UUID:
    organisation_id = await lock_new_id(session, viewer.id, body.idempotency_key)
    if await session.get(Organisation, organisation_id) is not None:
        return organisation_id

    if body.logo_id is not None:
        await require_own_media(session, viewer.id, body.logo_id, MediaKind.PHOTO)
    organisation = Organisation(
        id=organisation_id, **await build_organisation_values(session, body)
    )
    session.add(organisation)
    await session.flush()
    session.add(OrganisationManager(organisation_id=organisation.id, user_id=viewer.id))
    await follow_organisation(session, viewer, organisation)
    return organisation.id


async def update_organisation(
    session: AsyncSession, viewer: User, organisation_id: UUID, body: OrganisationInput
) -> None:
    organisation = await lock_managed_organisation(session, viewer, organisation_id)
    is_kind_changed = body.kind != organisation.kind
    if is_kind_changed and await has_plan_for_another_kind(session, organisation_id, body.kind):
        raise ConflictError(
            f"the active plan of organisation_id={organisation_id} does not cover kind={body.kind}",
            ErrorCode.KIND_NOT_IN_PLAN,
        )
    # The current logo may be another manager's upload.
    if body.logo_id is not None and body.logo_id != organisation.logo_id:
        await require_own_media(session, viewer.id, body.logo_id, MediaKind.PHOTO)
    if is_kind_changed or body.name != organisation.name:
        await revoke_verification(session, organisation)
    for name, value in (await build_organisation_values(session, body)).items():
        setattr(organisation, name, value)


async def delete_managed_organisation(
    session: AsyncSession, viewer: User, organisation_id: UUID
) -> None:
    await lock_managed_organisation(session, viewer, organisation_id)
    await delete_organisation(session, organisation_id, viewer.id)
