from pacefolk.core.pagination import Page
from pacefolk.users.schemas import UserSummary


class NearbyRunner(UserSummary):
    bio: str
    distance_from_origin_m: int


class NearbyRunnerPage(Page[NearbyRunner]):
    pass
