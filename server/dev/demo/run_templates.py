"""The demo's weekly timetable."""

from datetime import time
from typing import NamedTuple

from pacefolk.core.schemas import Activity


class MeetingPoint(NamedTuple):
    label: str
    town_name: str
    lat: float
    lng: float


# Each lies within the demo's path data, so that the preview's map has streets around it.
STENPIREN = MeetingPoint("Stenpiren", "Göteborg", 57.7056, 11.9575)
SLOTTSSKOGEN = MeetingPoint("Linnéplatsen, park gate", "Göteborg", 57.6899, 11.9519)
SKATAS = MeetingPoint("Skatås motionscentrum", "Göteborg", 57.7036, 12.0362)
HEDEN = MeetingPoint("Heden", "Göteborg", 57.7020, 11.9790)
VALLEN = MeetingPoint("Slottsskogsvallen", "Göteborg", 57.6787, 11.9395)
BOTANISKA = MeetingPoint("Botaniska, main entrance", "Göteborg", 57.6829, 11.9503)
LINDHOLMEN = MeetingPoint("Lindholmspiren", "Göteborg", 57.7058, 11.9397)
RODA_STEN = MeetingPoint("Röda Sten", "Göteborg", 57.6893, 11.9018)
LACKAREBACK = MeetingPoint("Lackarebäck woods", "Mölndal", 57.6735, 12.0320)
SKANSEN = MeetingPoint("Skansen Kronan", "Göteborg", 57.6960, 11.9553)
HARLANDA = MeetingPoint("Härlanda tjärn", "Göteborg", 57.7115, 12.0385)
STIGBERGET = MeetingPoint("Stigbergstorget", "Göteborg", 57.6990, 11.9345)
HISINGEN = MeetingPoint("Wieselgrensplatsen", "Göteborg", 57.7205, 11.9445)
LILLA_BOMMEN = MeetingPoint("Lilla Bommen", "Göteborg", 57.7110, 11.9660)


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
    group_key: str | None = None
    is_members_only: bool = False
    # Defaults to key. A template whose route does not exist has no route.
    route_key: str | None = None


ROAD, TRAIL, TRACK = Activity.ROAD, Activity.TRAIL, Activity.TRACK

# fmt: off
RUN_TEMPLATES = [
    RunTemplate("reset", 0, time(7, 0), "Monday reset", "freja", LINDHOLMEN, ROAD, 2, 5500, 375, 10, 4, "A gentle quayside loop before work. There are lockers by the ferry.", "dawn"),
    RunTemplate("first-5k", 0, time(18, 0), "First 5K together", "johanna", SLOTTSSKOGEN, ROAD, 1, 5000, 450, 15, 8, "Run four minutes, walk one. We finish together, whatever the clock says.", "first5k"),
    RunTemplate("lunch", 1, time(12, 0), "Lunch loop along the moat", "mateo", HEDEN, ROAD, 2, 6000, 360, 8, 3, "Back at your desk within the hour."),
    RunTemplate("riverside", 1, time(18, 30), "Riverside easy 8", "anais", STENPIREN, ROAD, 2, 8200, 345, 12, 9, "Flat, lit and chatty. We meet by the ferry steps and wait at each bridge.", "riverside"),
    RunTemplate("sunrise", 2, time(6, 30), "Sunrise harbour run", "karim", RODA_STEN, ROAD, 3, 9000, 320, 10, 5, "Under the bridge and along the water while the city wakes up."),
    RunTemplate("poles", 2, time(10, 0), "Poles and fika at Gunnebo", "greta", LACKAREBACK, Activity.NORDIC_WALKING, 1, 6000, 630, 14, 6, "Gravel paths to the manor, then coffee. I have two spare pairs of poles.", "poles"),
    RunTemplate("intervals", 2, time(18, 15), "Track night: 6 × 800 m", "tomas", VALLEN, TRACK, 4, 9000, 270, 8, 8, "Two kilometres of warm-up, then 800s with two minutes of rest.", "track"),
    RunTemplate("tempo", 3, time(18, 0), "Thursday tempo", "daniel", SLOTTSSKOGEN, ROAD, 5, 12000, 255, 10, 5, "Three easy, seven at threshold, two easy."),
    RunTemplate("fortress", 3, time(18, 30), "Fortress loop", "nils", SKANSEN, ROAD, 3, 7500, 330, 12, 4, "Our evening in town: from one hill fort to the other and back along the moat.", "fortress"),
    RunTemplate("headtorch", 3, time(19, 0), "Head torch trails", "nadia", BOTANISKA, TRAIL, 3, 8500, 400, 10, 8, "Up through the arboretum to the ridge. Bring a charged lamp.", "skatas"),
    RunTemplate("bun-run", 4, time(7, 15), "Friday bun run", "chiara", HEDEN, ROAD, 2, 5000, 380, 16, 11, "Five kilometres that end at a bakery in Haga."),
    RunTemplate("park-social", 5, time(9, 30), "Saturday park social", "lars", SLOTTSSKOGEN, ROAD, 2, 7000, 365, 25, 14, "Past the seals and the elk. Dogs and prams are welcome."),
    RunTemplate("ridge-hike", 5, time(10, 0), "Bohusleden ridge hike", "hanna", HARLANDA, Activity.HIKING, 2, 14000, 840, 12, 7, "The stage to Jonsered, with a lunch stop. The train back leaves every half hour.", "hikers"),
    RunTemplate("lakes", 5, time(14, 0), "Two lakes trail", "viktor", SKATAS, TRAIL, 4, 15000, 370, 12, 6, "Technical single track around both Delsjön lakes."),
    RunTemplate("long-run", 6, time(9, 0), "Sunday long run", "samuel", STENPIREN, ROAD, 4, 21000, 310, 14, 9, "Over both bridges. There is a water stop at 12 km."),
    RunTemplate("recovery", 6, time(16, 0), "Slow Sunday in the woods", "lou", SKATAS, TRAIL, 2, 6500, 430, 10, 5, "Soft ground and no watches."),
    RunTemplate("hill-repeats", 2, time(7, 0), "Delsjön hill repeats", "oskar", SKATAS, TRAIL, 4, 6500, 370, 20, 14, "Five times up the ski hill, then an easy loop home. We regroup at every summit.", "skatas", True, "recovery"),
    RunTemplate("crew-long", 6, time(8, 30), "Crew long trail", "oskar", SKATAS, TRAIL, 4, 15000, 390, 24, 17, "Both lakes at a talking pace. The sauna is booked from eleven.", "skatas", True, "lakes"),
    RunTemplate("bridges", 6, time(10, 30), "Two bridges and brunch", "anais", LILLA_BOMMEN, ROAD, 2, 13000, 370, 18, 12, "Our longest run of the week, with a table waiting afterwards.", "riverside", True),
    RunTemplate("majorna", 5, time(8, 30), "Majorna coffee loop", "maja", STIGBERGET, ROAD, 2, 4500, 385, 8, 6, "A short loop past the wooden houses, then coffee at Mariaplan."),
    RunTemplate("ramberget", 2, time(17, 45), "Sunset around Ramberget", "maja", HISINGEN, ROAD, 2, 4000, 390, 6, 3, "One hill, one view and an easy jog back to the tram."),
]
# fmt: on

# These repeat weekly, as do the runs of groups. The others are planned one at a time.
WEEKLY_KEYS = {"majorna", "park-social", "bun-run"}
# The runs that the test login maja has joined, and the full one whose waitlist she is on.
MAJA_JOINED_KEYS = {"first-5k", "bun-run", "bridges", "recovery"}
WAITLIST_KEYS = {"intervals": ["rafael", "maja", "karim"]}
# The second upcoming occurrence of each is cancelled for this reason.
CANCELLATION_REASONS = {"recovery": "The trails are closed for forestry work. Back the week after."}
