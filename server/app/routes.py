from app.auth.router import router as auth_router
from app.health import router as health_router
from app.licenses.router import router as licenses_router
from app.photos.router import router as photos_router
from app.series.router import router as series_router
from app.site_data.router import router as site_data_router
from app.sync.router import router as sync_router
from app.users.router import router as users_router
from app.work_orders.router import router as work_orders_router

ROUTERS = [
    auth_router,
    health_router,
    licenses_router,
    photos_router,
    series_router,
    site_data_router,
    sync_router,
    users_router,
    work_orders_router,
]
