"""Wire records with valid defaults. Keyword arguments replace fields."""

from uuid import uuid4

CREATED_AT = "2026-05-01T08:00:00.000Z"
EDITED_AT = "2026-05-02T08:00:00.000Z"
EDITED_LATER_AT = "2026-05-03T08:00:00.000Z"


def build_record(fields):
    return {"id": str(uuid4()), "createdAt": CREATED_AT, "updatedAt": CREATED_AT, **fields}


def build_plot(**fields):
    return build_record({"name": "Sad za domem", "areaHa": "2.5", "crop": "jabłoń", **fields})


def build_product(**fields):
    return build_record({"name": "Score 250 EC", "kind": "ppp", **fields})


def build_contractor(**fields):
    return build_record({"name": "Jan Kowalski", **fields})


def build_purchase(**fields):
    defaults = {"productRef": "score", "date": "2026-03-10", "quantity": "1", "unit": "l"}
    return build_record({**defaults, "pricePln": "100", **fields})


def build_profile(**fields):
    return build_record({"userType": "pro", "areaUnit": "ha", **fields})


def build_entry(**fields):
    defaults = {"type": "note", "status": "done", "date": CREATED_AT, "utcOffsetMinutes": 120}
    return build_record({**defaults, "plotIds": [], "notes": "Pierwsze kwiaty", **fields})


def build_product_line(**fields):
    defaults = {"productRef": "score", "productName": "Score 250 EC", "doseUnit": "l/ha"}
    return {"id": str(uuid4()), **defaults, "dose": "0.2", **fields}


def build_treatment(product_lines=None, **fields):
    treatment = {"kind": "protection", "productLines": product_lines or [build_product_line()]}
    return build_entry(**{"type": "treatment", "treatment": treatment, **fields})


def edit_record(record, **fields):
    return {**record, "updatedAt": EDITED_AT, **fields}


def mark_deleted(record, deleted_at=EDITED_AT):
    return {**record, "updatedAt": deleted_at, "deletedAt": deleted_at}
