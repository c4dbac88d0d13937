"""The demo's weekly timetable."""

from datetime import time
from typing import NamedTuple

from pacefolk.core.schemas import Activity


class MeetingPoint(NamedTuple):
    label: str
    town_name: str
    lat: float
    lng: float


STENPIREN = MeetingPoint("Stenpiren", "Göteborg", 57.7056, 11.9575)
SLOTTSSKOGEN = MeetingPoint("Linnéplatsen, park gate", "Göteborg", 57.6899, 11.9519)
SKATAS = MeetingPoint("Skatås motionscentrum", "Göteborg", 57.7036, 12.0362)
HEDEN = MeetingPoint("Heden", "Göteborg", 57.7020, 11.9790)
VALLEN = MeetingPoint("Slottsskogsvallen", "Göteborg", 57.6787, 11.9395)
BOTANISKA = MeetingPoint("Botaniska, main entrance", "Göteborg", 57.6829, 11.9503)
LINDHOLMEN = MeetingPoint("Lindholmspiren", "Göteborg", 57.7058, 11.9397)
RODA_STEN = MeetingPoint("Röda Sten", "Göteborg", 57.6893, 11.9018)
GUNNEBO = MeetingPoint("Gunnebo slott", "Mölndal", 57.6579, 12.0600)
BOHUS = MeetingPoint("Bohus fästning", "Kungälv", 57.8617, 11.9995)
JONSERED = MeetingPoint("Jonsered station", "Partille", 57.7490, 12.1750)


class RunTemplate(NamedTuple):
    key: str
    weekday: int
    start_time: time
    title: str
    organiser_key: str
    meeting_point: MeetingPoint
    activity: Activity
    level: int
    distance_m: int
    pace_sec_per_km: int
    capacity: int
    participant_count: int
    description: str


ROAD, TRAIL, TRACK = Activity.ROAD, Activity.TRAIL, Activity.TRACK

# fmt: off
RUN_TEMPLATES = [RunTemplate(*row) for row in [
    ("reset", 0, time(7, 0), "Monday reset", "freja", LINDHOLMEN, ROAD, 2, 5500, 375, 10, 4, "A gentle quayside loop before work. There are lockers by the ferry."),
    ("first-5k", 0, time(18, 0), "First 5K together", "johanna", SLOTTSSKOGEN, ROAD, 1, 5000, 450, 15, 8, "Run four minutes, walk one. We finish together, whatever the clock says."),
    ("lunch", 1, time(12, 0), "Lunch loop along the moat", "mateo", HEDEN, ROAD, 2, 6000, 360, 8, 3, "Back at your desk within the hour."),
    ("riverside", 1, time(18, 30), "Riverside easy 8", "anais", STENPIREN, ROAD, 2, 8200, 345, 12, 9, "Flat, lit and chatty. We meet by the ferry steps and wait at each bridge."),
    ("sunrise", 2, time(6, 30), "Sunrise harbour run", "karim", RODA_STEN, ROAD, 3, 9000, 320, 10, 5, "Under the bridge and along the water while the city wakes up."),
    ("poles", 2, time(10, 0), "Poles and fika at Gunnebo", "greta", GUNNEBO, Activity.NORDIC_WALKING, 1, 6000, 630, 14, 6, "Gravel paths around the lake, then coffee. I have two spare pairs of poles."),
    ("intervals", 2, time(18, 15), "Track night: 6 × 800 m", "tomas", VALLEN, TRACK, 4, 9000, 270, 8, 8, "Two kilometres of warm-up, then 800s with two minutes of rest."),
    ("tempo", 3, time(18, 0), "Thursday tempo", "daniel", SLOTTSSKOGEN, ROAD, 5, 12000, 255, 10, 5, "Three easy, seven at threshold, two easy."),
    ("fortress", 3, time(18, 30), "Fortress loop", "nils", BOHUS, ROAD, 3, 7500, 330, 12, 4, "Around the fortress and back along the river."),
    ("headtorch", 3, time(19, 0), "Head torch trails", "nadia", BOTANISKA, TRAIL, 3, 8500, 400, 10, 8, "Up through the arboretum to the ridge. Bring a charged lamp."),
    ("bun-run", 4, time(7, 15), "Friday bun run", "chiara", HEDEN, ROAD, 2, 5000, 380, 16, 11, "Five kilometres that end at a bakery in Haga."),
    ("park-social", 5, time(9, 30), "Saturday park social", "lars", SLOTTSSKOGEN, ROAD, 2, 7000, 365, 25, 14, "Past the seals and the elk. Dogs and prams are welcome."),
    ("ridge-hike", 5, time(10, 0), "Bohusleden ridge hike", "hanna", JONSERED, Activity.HIKING, 2, 14000, 840, 12, 7, "A stage of the trail with a lunch stop. The train back leaves every half hour."),
    ("lakes", 5, time(14, 0), "Two lakes trail", "viktor", SKATAS, TRAIL, 4, 15000, 370, 12, 6, "Technical single track around both Delsjön lakes."),
    ("long-run", 6, time(9, 0), "Sunday long run", "samuel", STENPIREN, ROAD, 4, 21000, 310, 14, 9, "Over both bridges. There is a water stop at 12 km."),
    ("recovery", 6, time(16, 0), "Slow Sunday in the woods", "lou", SKATAS, TRAIL, 2, 6500, 430, 10, 5, "Soft ground and no watches."),
]]
# fmt: on
