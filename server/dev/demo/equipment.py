"""The demo branch's devices and products. The products and their limits are fictional."""

from datetime import timedelta
from uuid import UUID, uuid5

from app.models import DeviceType, Product
from dev.demo.branch import DemoBranch

GAS_METER_SERIAL = "GM-20417"
THERMO_HYGROMETER_SERIAL = "TH-5521"
TREATMENT_UNIT_SERIAL = "TU-0093"
FUMIGANT_NAME = "Demophos tablets"

# Serial, type, model and battery percentage.
DEVICES = [
    (GAS_METER_SERIAL, DeviceType.GAS_METER, "DemoSense PH3", 78),
    (THERMO_HYGROMETER_SERIAL, DeviceType.THERMO_HYGROMETER, "DemoSense TH", 12),
    (TREATMENT_UNIT_SERIAL, DeviceType.TREATMENT_UNIT, "DemoHeat 9", 92),
]


def get_device_id(branch: DemoBranch, serial: str) -> UUID:
    return uuid5(branch.technician.branch_id, serial)


async def add_devices(branch: DemoBranch) -> None:
    paired_at = branch.now - timedelta(hours=2)
    for serial, device_type, model, battery_pct in DEVICES:
        payload = {
            "id": get_device_id(branch, serial),
            "serial": serial,
            "device_type": device_type,
            "ble_name": serial,
            "model": model,
            "battery_pct": battery_pct,
        }
        await branch.push_edit(branch.technician, paired_at, "device.create", payload=payload)


def build_products(branch_id: UUID) -> list[Product]:
    return [
        Product(
            branch_id=branch_id,
            name=FUMIGANT_NAME,
            registration_number="DEMO-0001",
            active_ingredient="Example phosphide",
            active_ingredient_pct=50,
            default_unit="kg",
            default_method="Tablets on trays",
            fumigant={"gas": "PH3", "clearanceLimit": 0.3, "unit": "ppm"},
        ),
        Product(
            branch_id=branch_id,
            name="Demobait blocks",
            registration_number="DEMO-0002",
            active_ingredient="Example rodenticide",
            active_ingredient_pct=0.005,
            default_unit="g",
            default_method="Locked bait station",
        ),
        Product(
            branch_id=branch_id,
            name="Demoguard spray",
            registration_number="DEMO-0003",
            active_ingredient="Example insecticide",
            active_ingredient_pct=2.5,
            default_unit="mL",
            default_method="Crack and crevice spray",
        ),
    ]
