from uuid import uuid5

from emberday.errors import ErrorCode, InvalidInputError
from emberday.experiments.schemas import ExperimentLogRow
from emberday.sync.merge import merge_operation
from emberday.sync.operations import ExperimentLogOperation
from emberday.sync.tables import EXPERIMENT_LOGS
from emberday.sync.user_rows import UserRows


def merge_experiment_log(
    rows: UserRows, operation: ExperimentLogOperation
) -> ExperimentLogRow | None:
    payload = operation.payload
    if operation.row_id != uuid5(payload.experiment_id, payload.date.isoformat()):
        raise InvalidInputError(
            ErrorCode.INVALID_OPERATION, "rowId must be uuid5(experimentId, date)."
        )
    return merge_operation(rows, EXPERIMENT_LOGS, operation)
