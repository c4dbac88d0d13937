from datetime import timedelta

from pacefolk.core.clock import get_current_time
from pacefolk.core.schemas import Activity
from pacefolk.runs.models import Participation, Run, RunStatus
from tests.factories.towns import build_point_north
from tests.factories.users import create_user


async def create_run(database, *, organiser=None, participants=(), **overrides):
    """Create a run tomorrow in Göteborg. The organiser is its first participant."""
    organiser = organiser or await create_user(database)
    users = [organiser, *participants]
    capacity = overrides.pop("capacity", 10)
    defaults = {
        "title": "Riverside easy 8",
        "activity": Activity.ROAD,
        "level": 2,
        "organiser_id": organiser.id,
        "meeting_label": "Stenpiren",
        "town_name": "Göteborg",
        "starts_at": get_current_time() + timedelta(days=1),
        "time_zone": "Europe/Stockholm",
        "capacity": capacity,
        "participant_count": len(users),
        "status": RunStatus.FULL if len(users) == capacity else RunStatus.SCHEDULED,
        **build_point_north(1),
    }
    run = await database.add(Run(**defaults | overrides))
    for user in users:
        await database.add(Participation(run_id=run.id, user_id=user.id))
    return run
