from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from dev.demo.branch import DemoBranch

BOOKING_LEAD_TIME = timedelta(days=6)


@dataclass(frozen=True)
class DemoOrder:
    client_name: str
    address_label: str
    treatment_type_name: str
    license_number: str
    day_offset: int
    clock_time: str
    notes: str = ""


# fmt: off
PENDING_ORDERS = [
    DemoOrder("St Anne's Primary School", "Kitchen, 5 Chapel Road", "General inspection",
              "FUM-20418", -1, "15:45", "Call at the office first. Pupils leave at 15:30."),
    DemoOrder("Harbour View Hotel", "Rooms 210–214, 2 Quay Street", "Heat treatment",
              "FUM-20418", 0, "13:30",
              "Guests reported bites in 212. Cover the sprinkler heads before heating. "
              "Use the service lift."),
    DemoOrder("Café Lumière", "18 Bridge Street", "General inspection",
              "FUM-20418", 0, "16:30", "Droppings seen behind the dry store shelves."),
    DemoOrder("Eastgate Timber", "Kiln shed, Dock Road", "Phosphine fumigation",
              "FUM-20418", 1, "11:00", "Export pallets. The stack is sheeted already."),
    DemoOrder("Marlow Court Apartments", "Basement, 40 Marlow Road", "General inspection",
              "STR-7731", 2, "09:00"),
    DemoOrder("Old Town Library", "Archive room, 1 Market Square", "Monitoring visit",
              "STR-7731", 4, "10:30", "No sprays near the collection."),
    DemoOrder("Greenacre Farm Shop", "Barn 2, Orchard Lane", "General inspection",
              "ROD-1180", -2, "10:00"),
    DemoOrder("Bayside Pet Foods", "Warehouse B, 7 Ferry Way", "Monitoring visit",
              "FUM-19277", 0, "10:00"),
    DemoOrder("The Weavers Arms", "Cellar, 22 Canal Street", "General inspection",
              "STR-8054", 1, "08:30"),
]
# fmt: on


async def add_order(branch: DemoBranch, order: DemoOrder) -> UUID:
    work_order_id = uuid4()
    license_id, holder = branch.licenses[order.license_number]
    scheduled_at = branch.get_local_time(order.day_offset, order.clock_time)
    await branch.push_edit(
        branch.coordinator,
        scheduled_at - BOOKING_LEAD_TIME,
        "workOrder.create",
        work_order_id=work_order_id,
        payload={
            "id": work_order_id,
            "license_id": license_id,
            "assignee_id": holder.id,
            "client_name": order.client_name,
            "address_label": order.address_label,
            "treatment_type_id": branch.treatment_type_ids[order.treatment_type_name],
            "scheduled_at": scheduled_at,
            "notes": order.notes,
        },
    )
    return work_order_id
