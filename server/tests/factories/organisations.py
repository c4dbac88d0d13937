from pacefolk.organisations.models import (
    Organisation,
    OrganisationKind,
    OrganisationManager,
    VerificationRequest,
)
from tests.factories.towns import GOTHENBURG
from tests.factories.users import create_user


async def create_organisation(database, *, manager=None, **overrides):
    defaults = {
        "kind": OrganisationKind.CLUB,
        "name": "Majorna Löparklubb",
        "activities": ["road"],
        "town_id": GOTHENBURG["id"],
        "town_name": GOTHENBURG["name"],
        "lat": GOTHENBURG["lat"],
        "lng": GOTHENBURG["lng"],
    }
    organisation = await database.add(Organisation(**defaults | overrides))
    if manager is not None:
        await database.add(OrganisationManager(organisation_id=organisation.id, user_id=manager.id))
    return organisation


async def create_verification_request(database, organisation, **overrides):
    defaults = {"organisation_id": organisation.id, "registration_number": "802400-1234"}
    return await database.add(VerificationRequest(**defaults | overrides))


async def add_manager(database, organisation):
    """Return a new user who manages organisation."""
    user = await create_user(database)
    await database.add(OrganisationManager(organisation_id=organisation.id, user_id=user.id))
    return user
