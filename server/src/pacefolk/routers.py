"""Every feature's router."""

from pacefolk.accounts.router import router as accounts_router
from pacefolk.classifieds.router import router as classifieds_router
from pacefolk.comments.router import router as comments_router
from pacefolk.discover.router import router as discover_router
from pacefolk.feed.router import router as feed_router
from pacefolk.follows.router import router as follows_router
from pacefolk.geodata.router import router as geodata_router
from pacefolk.groups.router import router as groups_router
from pacefolk.health.router import router as health_router
from pacefolk.media.router import router as media_router
from pacefolk.messages.router import router as messages_router
from pacefolk.notifications.router import router as notifications_router
from pacefolk.organisations.router import router as organisations_router
from pacefolk.routes.router import router as routes_router
from pacefolk.run_search.router import router as run_search_router
from pacefolk.runs.router import router as runs_router
from pacefolk.safety.router import router as safety_router
from pacefolk.subscriptions.router import router as subscriptions_router
from pacefolk.towns.router import router as towns_router
from pacefolk.users.router import router as users_router

ROUTERS = [
    # Paths are matched in this order, so the busiest router comes first.
    run_search_router,
    accounts_router,
    classifieds_router,
    comments_router,
    discover_router,
    feed_router,
    follows_router,
    geodata_router,
    groups_router,
    health_router,
    media_router,
    messages_router,
    notifications_router,
    organisations_router,
    routes_router,
    runs_router,
    safety_router,
    subscriptions_router,
    towns_router,
    users_router,
]
