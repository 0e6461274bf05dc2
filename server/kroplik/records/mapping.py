"""Converts between nested records and table rows, for any record type.

Reads skip ORM objects: PostgreSQL builds the wire JSON, which is about ten times faster.
"""

from collections.abc import Iterator
from typing import Any

from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from sqlalchemy import (
    Column,
    ColumnElement,
    DateTime,
    Numeric,
    Select,
    Text,
    cast,
    func,
    inspect,
    literal_column,
    select,
)

from kroplik.core.database import Base

STORAGE_COLUMNS = {"account_id", "changed_at", "record_id", "list_index"}
# Connections use the UTC time zone.
TIMESTAMP_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)
EMPTY_JSON_ARRAY = literal_column("'[]'", Text)


def format_column(column: Column[Any]) -> ColumnElement[Any]:
    if isinstance(column.type, DateTime):
        return func.to_char(column, TIMESTAMP_FORMAT)
    if isinstance(column.type, Numeric):
        return cast(column, Text)
    return column


def build_json_object(query: Select[Any]) -> ColumnElement[Any]:
    """Return the only row of `query` as a JSON object, or NULL."""
    return select(func.row_to_json(query.subquery().table_valued())).scalar_subquery()


def build_json_array(query: Select[Any]) -> ColumnElement[Any]:
    """Return the rows of `query`, in its order, as a JSON array."""
    items = func.array_to_json(func.array_agg(query.subquery().table_valued()))
    return select(func.coalesce(items, EMPTY_JSON_ARRAY)).scalar_subquery()


def select_wire_fields(model: type[Base]) -> Select[Any]:
    """Select the rows of `model` with the field names and formats of the wire."""
    mapper = inspect(model)
    fields = [
        format_column(column).label(to_camel(column.name))
        for column in mapper.columns
        if column.name not in STORAGE_COLUMNS
    ]
    for relationship in mapper.relationships:
        nested_model = relationship.mapper.class_
        query = (
            select_wire_fields(nested_model)
            .where(relationship.primaryjoin)
            .correlate(mapper.local_table)
        )
        value = (
            build_json_array(query.order_by(nested_model.list_index))
            if relationship.uselist
            else build_json_object(query)
        )
        fields.append(value.label(to_camel(relationship.key)))
    return select(*fields)


def flatten_record(
    model: type[Base], record: BaseModel, storage_values: dict[str, Any]
) -> Iterator[tuple[type[Base], dict[str, Any]]]:
    """Yield the row of `record` and then its nested rows, each with its model.

    `storage_values` holds the values of STORAGE_COLUMNS, which are not on the wire.
    """
    mapper = inspect(model)
    values = {**vars(record), **storage_values}
    yield model, {column.name: values[column.name] for column in mapper.columns}

    for relationship in mapper.relationships:
        nested_value = values[relationship.key]
        items = nested_value if relationship.uselist else filter(None, [nested_value])
        for index, item in enumerate(items):
            yield from flatten_record(
                relationship.mapper.class_, item, {**storage_values, "list_index": index}
            )
