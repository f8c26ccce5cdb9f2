"""Per-operation validation, so that an invalid operation does not fail its whole request."""

from dataclasses import dataclass

from pydantic import ValidationError, ValidatorFunctionWrapHandler

from emberday.error_handlers import describe_validation_errors
from emberday.sync.operations import Operation, OperationIdentifier, OperationTarget


@dataclass(frozen=True)
class InvalidOperation:
    id: str
    target: OperationTarget | None
    message: str


PushedOperation = Operation | InvalidOperation


def get_target(operation: PushedOperation) -> OperationTarget | None:
    return operation.target if isinstance(operation, InvalidOperation) else operation


def capture_invalid_operation(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return the valid operation or an `InvalidOperation`. Only a missing `id` still raises."""
    try:
        return validate(value)
    except ValidationError as error:
        return InvalidOperation(
            id=OperationIdentifier.model_validate(value).id,
            target=_parse_target(value),
            message=describe_validation_errors(error.errors()),
        )


def _parse_target(value: object) -> OperationTarget | None:
    try:
        return OperationTarget.model_validate(value)
    except ValidationError:
        return None
