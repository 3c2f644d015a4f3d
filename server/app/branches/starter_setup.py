"""The editable treatment types and profiles that a new branch starts with."""

from uuid import UUID

from app.models import DeviceType, TreatmentProfile, TreatmentType


def build_starter_treatment_types(branch_id: UUID) -> list[TreatmentType]:
    return [
        TreatmentType(
            branch_id=branch_id,
            name="Phosphine fumigation",
            requires_plan=True,
            requires_product=True,
            device_types=[DeviceType.GAS_METER, DeviceType.THERMO_HYGROMETER],
        ),
        TreatmentType(
            branch_id=branch_id,
            name="Heat treatment",
            requires_plan=True,
            device_types=[DeviceType.TREATMENT_UNIT, DeviceType.THERMO_HYGROMETER],
        ),
        TreatmentType(
            branch_id=branch_id,
            name="Monitoring visit",
            requires_plan=True,
            device_types=[DeviceType.THERMO_HYGROMETER],
        ),
        TreatmentType(
            branch_id=branch_id,
            name="General inspection",
            requires_plan=False,
            device_types=[DeviceType.GAS_METER, DeviceType.THERMO_HYGROMETER],
        ),
    ]


def build_starter_profiles(branch_id: UUID) -> list[TreatmentProfile]:
    return [
        TreatmentProfile(
            branch_id=branch_id,
            device_type=DeviceType.TREATMENT_UNIT,
            name="Bed bug heat",
            params={"durationMin": 180, "setpoint": 56, "unit": "°C"},
        ),
        TreatmentProfile(
            branch_id=branch_id,
            device_type=DeviceType.TREATMENT_UNIT,
            name="Empty store heat",
            params={"durationMin": 1440, "setpoint": 55, "unit": "°C"},
        ),
    ]
