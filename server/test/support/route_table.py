"""Every route, by who may call it."""

from enum import Enum, auto

from test.support.builders import build_patch
from test.support.fakes import START_TIME
from test.support.order_client import RECORD_DEFAULTS
from test.support.route import Route


class Access(Enum):
    """OF_PATH and OF_BODY mean: of the branch whose record that part of the request names."""

    PUBLIC = auto()
    ASSIGNEE = auto()
    MEMBER = auto()
    MEMBER_OF_PATH = auto()
    MEMBER_OF_BODY = auto()
    COORDINATOR = auto()
    COORDINATOR_OF_PATH = auto()
    COORDINATOR_OF_BODY = auto()


ORDER = "/work-orders/$order"
TIME = START_TIME.isoformat()
EMAIL = "new.user@example.com"
ASSIGNMENT = {"assigneeId": "$assignee", "licenseId": "$license", "scheduledAt": TIME}
EXPOSURE_TARGET = {"quantity": "PH3", "unit": "ppm", "threshold": 200, "durationMin": 60}
PARAMS = {"durationMin": 60, "setpoint": 56, "unit": "°C"}
NAME_PATCH = build_patch(name="Renamed")

APPLICATION = {**RECORD_DEFAULTS["product-applications"], "id": "$new", "productId": "$product"}
DEVICE = {"id": "$device", "serial": "TU-1", "deviceType": "treatment_unit", "bleName": "Heater"}
LICENSE = {
    "id": "$new",
    "holderId": "$assignee",
    "type": "Heat",
    "number": "HEAT-1",
    "expiresAt": "2030-01-01",
}
ORDER_PATCH = build_patch(**ASSIGNMENT, treatmentTypeId="$type", exposureTarget=EXPOSURE_TARGET)
PEST_ENTRY = {**RECORD_DEFAULTS["pest-entries"], "id": "$new", "pointId": "$point"}
PHOTO = {"id": "$new", "workOrderId": "$order", "takenAt": TIME}
PLAN_PATCH = build_patch(outline=[{"x": 0, "y": 0}], backgroundPhotoId="$photo")
POINT = {**RECORD_DEFAULTS["points"], "id": "$new"}
PRODUCT = {
    "id": "$new",
    "name": "Tablets",
    "registrationNumber": "TEST-2",
    "activeIngredient": "Test ingredient",
    "activeIngredientPct": 50,
    "defaultUnit": "kg",
    "fumigant": {"gas": "PH3", "clearanceLimit": 0.3, "unit": "ppm"},
}
PROFILE = {"id": "$new", "name": "Heat", "deviceType": "treatment_unit", "params": PARAMS}
PULL = {"knownVersions": {"$new": "1"}, "requestedWorkOrderIds": ["$order"]}
READING = {
    **RECORD_DEFAULTS["readings"],
    "id": "$new",
    "pointId": "$point",
    "source": "device",
    "deviceId": "$device",
}
RUN = {"id": "$new", "deviceId": "$device", "profileId": "$profile", "params": PARAMS}
RUN_PATCH = build_patch(state="running")
TYPE = {"id": "$new", "name": "Fogging", "requiresPlan": False, "deviceTypes": ["gas_meter"]}
VISIT = {**ASSIGNMENT, "id": "$new"}
WORK_ORDER = {**VISIT, "clientName": "Mill", "addressLabel": "2 Quay", "treatmentTypeId": "$type"}

ROUTES_BY_ACCESS = {
    Access.PUBLIC: [
        Route("GET", "/health"),
        Route("POST", "/auth/code", {"email": EMAIL}),
        Route("POST", "/auth/verify", {"email": EMAIL, "code": "wrong"}),
    ],
    Access.ASSIGNEE: [
        Route("GET", ORDER),
        Route("GET", f"{ORDER}/report"),
        Route("GET", "/photos/$photo/content"),
        Route("GET", "/photos/$photo/thumbnail"),
        Route("POST", "/photos", PHOTO),
        Route("POST", f"{ORDER}/start", None, "workOrder.start"),
        Route("POST", f"{ORDER}/complete", None, "workOrder.complete"),
        Route("POST", f"{ORDER}/report-problem", {"reason": "Locked"}, "workOrder.reportProblem"),
        Route("POST", f"{ORDER}/aeration", None, "aeration.start"),
        Route("POST", f"{ORDER}/clearance", None, "clearance.issue"),
        Route("POST", f"{ORDER}/points", POINT, "point.create"),
        Route("POST", f"{ORDER}/readings", READING, "reading.create"),
        Route("POST", f"{ORDER}/pest-entries", PEST_ENTRY, "pestEntry.create"),
        Route("POST", f"{ORDER}/treatment-runs", RUN, "treatmentRun.create"),
        Route("POST", f"{ORDER}/product-applications", APPLICATION, "productApplication.create"),
        Route("PATCH", "/photos/$photo", build_patch(caption="Bay"), "photo.update"),
        Route("PATCH", f"{ORDER}/site-data", build_patch(areaM2=1), "siteData.update"),
        Route("PATCH", f"{ORDER}/plan", PLAN_PATCH, "plan.update"),
        Route("PATCH", f"{ORDER}/points/$point", build_patch(label="Bay"), "point.update"),
        Route("PATCH", f"{ORDER}/treatment-runs/$run", RUN_PATCH, "treatmentRun.update"),
        Route("DELETE", "/photos/$photo", None, "photo.delete"),
        Route("DELETE", f"{ORDER}/readings/$reading", None, "reading.delete"),
        Route("DELETE", f"{ORDER}/pest-entries/$pest_entry", None, "pestEntry.delete"),
        Route("DELETE", f"{ORDER}/points/$point", None, "point.delete"),
        Route(
            "DELETE",
            f"{ORDER}/product-applications/$application",
            None,
            "productApplication.delete",
        ),
    ],
    Access.COORDINATOR: [
        Route("GET", "/overview"),
        Route("GET", "/users"),
        Route("GET", "/site-suggestions", {"search": "test"}),
        Route("GET", "/exports/$export_type", {"from": "2027-01-01", "to": "2027-12-31"}),
        Route("PATCH", "/branch", NAME_PATCH),
        Route("GET", "/branch/time-zones"),
        Route("POST", "/users", {"id": "$new", "email": EMAIL, "displayName": "New user"}),
        Route("POST", "/products", PRODUCT),
        Route("POST", "/treatment-profiles", PROFILE),
        Route("POST", "/treatment-types", TYPE),
    ],
    Access.COORDINATOR_OF_BODY: [
        Route("POST", "/licenses", LICENSE, "license.create"),
        Route("POST", "/work-orders", WORK_ORDER, "workOrder.create"),
    ],
    Access.COORDINATOR_OF_PATH: [
        Route("GET", f"{ORDER}/history"),
        Route("GET", f"{ORDER}/trend"),
        Route("GET", f"{ORDER}/late-records"),
        Route("GET", f"{ORDER}/late-records/$late_record/content"),
        Route("GET", f"{ORDER}/late-records/$late_record/thumbnail"),
        Route("POST", f"{ORDER}/late-records/add", {"ids": ["$late_record"]}),
        Route("POST", f"{ORDER}/late-records/dismiss", {"ids": ["$late_record"]}),
        Route("POST", f"{ORDER}/cancel", None, "workOrder.cancel"),
        Route("POST", f"{ORDER}/resolve-problem", None, "workOrder.resolveProblem"),
        Route("POST", f"{ORDER}/review", None, "workOrder.review"),
        Route("POST", f"{ORDER}/follow-up", VISIT, "workOrder.scheduleFollowUp"),
        Route("PATCH", ORDER, ORDER_PATCH, "workOrder.update"),
        Route("PATCH", "/licenses/$license", build_patch(number="FUM-9"), "license.update"),
        Route("PATCH", "/products/$product", NAME_PATCH),
        Route("PATCH", "/treatment-profiles/$profile", build_patch(params=PARAMS)),
        Route("PATCH", "/treatment-types/$type", NAME_PATCH),
        Route("POST", "/users/$user/resend-invitation"),
        Route("POST", "/users/$user/reactivate"),
        Route("POST", "/users/$user/deactivate"),
        Route("POST", "/deletion-requests/$deletion_request/complete"),
    ],
    Access.MEMBER_OF_PATH: [
        Route("PATCH", "/devices/$device", build_patch(batteryPct=50), "device.update"),
    ],
    Access.MEMBER_OF_BODY: [
        Route("POST", "/devices", DEVICE, "device.create"),
    ],
    Access.MEMBER: [
        Route("GET", "/branch"),
        Route("GET", "/deletion-requests"),
        Route("GET", "/devices"),
        Route("GET", "/licenses"),
        Route("GET", "/me"),
        Route("GET", "/products"),
        Route("GET", "/treatment-profiles"),
        Route("GET", "/treatment-types"),
        Route("GET", "/work-orders", {"licenseId": "$license", "assigneeId": "$assignee"}),
        Route("PATCH", "/me", build_patch(displayName="Renamed")),
        Route("PUT", "/me/password", {"password": "correct-horse-battery"}),
        Route("POST", "/deletion-requests"),
        Route("POST", "/sync/pull", PULL),
        Route("POST", "/sync/push", {"mutations": [{}]}),
        # Last, because it revokes the token.
        Route("POST", "/auth/sign-out"),
    ],
}
ROUTES = [route for routes in ROUTES_BY_ACCESS.values() for route in routes]
