from sightline.appeals.router import router as appeals_router
from sightline.auth.router import router as auth_router
from sightline.contacts.router import router as contacts_router
from sightline.exports.router import router as exports_router
from sightline.health import router as health_router
from sightline.matches.router import router as matches_router
from sightline.media.router import router as media_router
from sightline.moderation.router import router as moderation_router
from sightline.notifications.router import router as notifications_router
from sightline.offers.router import router as offers_router
from sightline.reports.router import router as reports_router
from sightline.users.router import router as users_router

ROUTERS = (
    auth_router,
    users_router,
    reports_router,
    matches_router,
    notifications_router,
    media_router,
    appeals_router,
    offers_router,
    contacts_router,
    moderation_router,
    exports_router,
    health_router,
)
