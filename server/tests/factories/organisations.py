from pacefolk.organisations.models import Organisation, OrganisationKind, OrganisationManager
from tests.factories.towns import GOTHENBURG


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
