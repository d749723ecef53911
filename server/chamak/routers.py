"""Every router of the API."""

from chamak.accounts.router import router as accounts_router
from chamak.assistant.router import router as assistant_router
from chamak.bookings.router import router as bookings_router
from chamak.business.router import router as business_router
from chamak.catalogue.router import router as catalogue_router
from chamak.content.router import router as content_router
from chamak.deletion.router import router as deletion_router
from chamak.dispatch.router import router as dispatch_router
from chamak.documents.router import router as documents_router
from chamak.health import router as health_router
from chamak.home.router import router as home_router
from chamak.invoices.router import router as invoices_router
from chamak.jobs.router import router as jobs_router
from chamak.live.router import router as live_router
from chamak.notifications.router import router as notifications_router
from chamak.overview.router import router as overview_router
from chamak.payments.router import router as payments_router
from chamak.providers.router import router as providers_router
from chamak.reminders.router import router as reminders_router
from chamak.reports.router import router as reports_router
from chamak.site_import.router import router as site_import_router
from chamak.sites.router import router as sites_router
from chamak.tickets.router import router as tickets_router
from chamak.uploads.router import router as uploads_router

ROUTERS = [
    accounts_router,
    assistant_router,
    bookings_router,
    business_router,
    catalogue_router,
    content_router,
    deletion_router,
    dispatch_router,
    documents_router,
    health_router,
    home_router,
    invoices_router,
    jobs_router,
    live_router,
    notifications_router,
    overview_router,
    payments_router,
    providers_router,
    reminders_router,
    reports_router,
    site_import_router,
    sites_router,
    tickets_router,
    uploads_router,
]
