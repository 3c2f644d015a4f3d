from app.auth.router import router as auth_router
from app.branches.router import router as branches_router
from app.clearance.router import router as clearance_router
from app.deletion_requests.router import router as deletion_requests_router
from app.devices.router import router as devices_router
from app.exports.router import router as exports_router
from app.health import router as health_router
from app.history.router import router as history_router
from app.late_records.router import router as late_records_router
from app.licenses.router import router as licenses_router
from app.overview.router import router as overview_router
from app.pest_entries.router import router as pest_entries_router
from app.photos.router import router as photos_router
from app.plans.router import router as plans_router
from app.points.router import router as points_router
from app.product_applications.router import router as product_applications_router
from app.products.router import router as products_router
from app.readings.router import router as readings_router
from app.reports.router import router as reports_router
from app.series.router import router as series_router
from app.site_data.router import router as site_data_router
from app.supervision.router import router as supervision_router
from app.sync.router import router as sync_router
from app.treatment_profiles.router import router as treatment_profiles_router
from app.treatment_runs.router import router as treatment_runs_router
from app.treatment_types.router import router as treatment_types_router
from app.updates.router import router as updates_router
from app.users.router import router as users_router
from app.work_orders.router import router as work_orders_router

ROUTERS = [
    auth_router,
    branches_router,
    clearance_router,
    deletion_requests_router,
    devices_router,
    exports_router,
    health_router,
    history_router,
    late_records_router,
    licenses_router,
    overview_router,
    pest_entries_router,
    photos_router,
    plans_router,
    points_router,
    product_applications_router,
    products_router,
    readings_router,
    reports_router,
    series_router,
    site_data_router,
    supervision_router,
    sync_router,
    treatment_profiles_router,
    treatment_runs_router,
    treatment_types_router,
    updates_router,
    users_router,
    work_orders_router,
]
