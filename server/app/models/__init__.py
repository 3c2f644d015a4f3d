from app.models.auth import AuthSession, Credential, SignInCode, SignInFailure, SignInMethod
from app.models.base import Base, BranchRecord, OrderRecord, Patchable
from app.models.branch import Branch
from app.models.device import (
    Device,
    DeviceType,
    TreatmentProfile,
    TreatmentRun,
    TreatmentRunEndReason,
    TreatmentRunState,
)
from app.models.license import License
from app.models.photo import Photo
from app.models.plan import Plan
from app.models.point import (
    MeasurementPoint,
    PestEntry,
    Reading,
    ReadingMode,
    ReadingSource,
    ReadingTrend,
)
from app.models.product import Product, ProductApplication
from app.models.site_data import SiteData
from app.models.sync import LateRecordState, MutationLogEntry, Tombstone
from app.models.treatment_type import TreatmentType
from app.models.user import DeletionRequest, DeletionRequestState, User, UserRole
from app.models.work_order import OPEN_STATUSES, RepeatInterval, WorkOrder, WorkOrderStatus

__all__ = [
    "OPEN_STATUSES",
    "AuthSession",
    "Base",
    "Branch",
    "BranchRecord",
    "Credential",
    "DeletionRequest",
    "DeletionRequestState",
    "Device",
    "DeviceType",
    "LateRecordState",
    "License",
    "MeasurementPoint",
    "MutationLogEntry",
    "OrderRecord",
    "Patchable",
    "PestEntry",
    "Photo",
    "Plan",
    "Product",
    "ProductApplication",
    "Reading",
    "ReadingMode",
    "ReadingSource",
    "ReadingTrend",
    "RepeatInterval",
    "SignInCode",
    "SignInFailure",
    "SignInMethod",
    "SiteData",
    "Tombstone",
    "TreatmentProfile",
    "TreatmentRun",
    "TreatmentRunEndReason",
    "TreatmentRunState",
    "TreatmentType",
    "User",
    "UserRole",
    "WorkOrder",
    "WorkOrderStatus",
]
