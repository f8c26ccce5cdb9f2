"""Builders of push operations for focus sessions, experiments and time capsules."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4, uuid5

from dev.operations import OperationJson, build_operation


def build_focus_session(started_at: datetime, cycle_count: int, **fields: object) -> OperationJson:
    """Build a finished session of 25 work and 5 break minutes a cycle."""
    ended_at = started_at + cycle_count * timedelta(minutes=30)
    defaults = {
        "workMin": 25,
        "breakMin": 5,
        "sound": "rain",
        "startedAt": started_at,
        "endedAt": ended_at,
        "completedCycles": cycle_count,
    }
    return build_operation("focusSessions", uuid4(), ended_at, **defaults | fields)


def build_experiment(task_id: UUID | str, updated_at: datetime, **fields: object) -> OperationJson:
    defaults = {
        "taskId": task_id,
        "variantA": "Before coffee",
        "variantB": "After coffee",
        "days": 10,
        "status": "running",
    }
    return build_operation("experiments", uuid4(), updated_at, **defaults | fields)


def build_experiment_log(
    experiment: OperationJson, logged_at: datetime, variant: str, score: int
) -> OperationJson:
    return build_operation(
        "experimentLogs",
        uuid5(UUID(experiment["rowId"]), logged_at.date().isoformat()),
        logged_at,
        experimentId=experiment["rowId"],
        date=logged_at.date(),
        variant=variant,
        score=score,
    )


def build_daily_logs(experiment: OperationJson, entries: str) -> list[OperationJson]:
    """Build a log a day from the experiment's creation, for `entries` such as "A4 B3"."""
    created_at = datetime.fromisoformat(experiment["payload"]["updatedAt"])
    return [
        build_experiment_log(
            experiment, created_at + timedelta(days=index), entry[0], int(entry[1])
        )
        for index, entry in enumerate(entries.split())
    ]


def build_time_capsule(created_at: datetime, **fields: object) -> OperationJson:
    """Build a capsule that by default opens on the day after `created_at`."""
    defaults = {
        "body": "Dear future me",
        "openOn": created_at.date() + timedelta(days=1),
        "createdAt": created_at,
    }
    return build_operation("timeCapsules", uuid4(), created_at, **defaults | fields)
