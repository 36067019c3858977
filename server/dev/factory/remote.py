"""Calling a factory method with JSON arguments, for browser tests."""

from typing import Any, get_args, get_type_hints
from uuid import UUID

from pydantic import TypeAdapter
from pydantic.alias_generators import to_camel, to_snake

from dev.factory import Factory
from wellmet.core.models import Base


async def call_factory_method(
    factory: Factory, method_name: str, json_arguments: dict[str, Any]
) -> object:
    """Convert json_arguments by the method's annotations, call it and return its result as JSON.

    An argument "eventId" fills the parameter "event" with that row. An argument that the method
    does not declare is a column of the model that it returns.
    """
    method = getattr(factory, to_snake(method_name))
    hints = get_type_hints(method)
    arguments = {}
    for json_name, value in json_arguments.items():
        name = to_snake(json_name)
        row_name = name.removesuffix("_id")
        if name in hints:
            arguments[name] = TypeAdapter(hints[name]).validate_python(value)
        elif row_name in hints:
            model, *_ = get_args(hints[row_name]) or [hints[row_name]]
            async with factory.context.database.open_read_session() as session:
                arguments[row_name] = await session.get_one(model, UUID(value))
        else:
            [column_type] = get_args(get_type_hints(hints["return"])[name])
            arguments[name] = TypeAdapter(column_type).validate_python(value)
    return _convert_result(await method(**arguments))


def _convert_result(result: object) -> object:
    if isinstance(result, list):
        return [_convert_result(item) for item in result]
    if isinstance(result, Base):
        return {to_camel(column.key): getattr(result, column.key) for column in result.__table__.c}
    return result
