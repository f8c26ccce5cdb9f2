from emberday.experiments.schemas import ExperimentLogRow
from emberday.sync.dated_rows import check_dated_row
from emberday.sync.merge import merge_operation
from emberday.sync.operations import ExperimentLogOperation
from emberday.sync.tables import EXPERIMENT_LOGS
from emberday.sync.user_rows import UserRows


def merge_experiment_log(
    rows: UserRows, operation: ExperimentLogOperation
) -> ExperimentLogRow | None:
    payload = operation.payload
    check_dated_row(operation.row_id, payload.experiment_id, payload.date, rows.today)
    return merge_operation(rows, EXPERIMENT_LOGS, operation)
