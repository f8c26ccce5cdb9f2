"""Scores the built-in engine on the model-labelled requests in evaluation/."""

import re
import tomllib
from datetime import timedelta
from pathlib import Path

import pytest

from emberday.coach.builtin.engine import interpret_message
from tests.coach.contexts import TODAY, YESTERDAY, create_sample_context

MIN_ACCURACIES = {"held_out": 0.9, "indirect": 0.4}
CONTEXT = create_sample_context(
    extra_titles=["Call Mum", "Call Dad", "Water the plants", "Meditate"],
    last_done_date=YESTERDAY - timedelta(days=1),
)


def load_labels(name):
    """Return the accepted labels of each request."""
    path = Path(__file__).parent / "evaluation" / f"{name}.toml"
    entries = tomllib.loads(path.read_text("utf-8"))
    return {text: [value] if isinstance(value, str) else value for text, value in entries.items()}


def label_routine(action):
    routine = action.new_routine
    if routine is None:
        return CONTEXT.routines[action.routine_id].name
    if routine.rest_days_per_week:
        return f"{7 - routine.rest_days_per_week} a week"
    if routine.kind == "weekly":
        return f"weekdays {''.join(map(str, routine.weekdays))}"
    return f"new {routine.name}"


def label_action(action):
    if action.type == "create_task":
        fields = [f"add {action.title}", label_routine(action), action.reminder_time]
    elif action.type == "complete_task":
        age = (TODAY - action.date).days
        fields = [f"complete {CONTEXT.tasks[action.task_id].title}", age and f"{age} day ago"]
    else:
        values = {
            "title": action.title,
            "routineId": label_routine(action),
            "reminderTime": action.reminder_time or "no reminder",
        }
        changes = [values[field] for field in action.changed_fields]
        fields = [f"update {CONTEXT.tasks[action.task_id].title}", *changes]
    return " | ".join(field for field in fields if field)


def predict_label(text):
    intent, reply = interpret_message(CONTEXT, text)
    # Advice may end in a reminder proposal, which its label leaves out.
    actions = [
        action
        for action in reply.actions
        if intent in ("add", "implicit_add", "edit") or action.type != "update_task"
    ]
    if actions:
        return "; ".join(map(label_action, actions))
    return "ask" if reply.answer_handler else intent


def list_targets(label):
    return {target.strip() for target in re.findall(r"(?:update|complete) [^|;]+", label)}


@pytest.mark.parametrize(("text", "expected"), load_labels("tuning").items())
def test_tuning_request_gets_its_label(text, expected):
    assert predict_label(text) in expected


@pytest.mark.parametrize(("text", "expected"), load_labels("regressions").items())
def test_regression_request_gets_its_label(text, expected):
    assert predict_label(text) in expected


@pytest.mark.parametrize(("set_name", "min_accuracy"), MIN_ACCURACIES.items())
def test_untuned_set_meets_its_minimum_accuracy(set_name, min_accuracy):
    labels = load_labels(set_name)
    correct_count = sum(predict_label(text) in expected for text, expected in labels.items())
    request_count = len(labels)
    print(f"Score on {set_name}: {correct_count} of {request_count}")

    assert correct_count / request_count >= min_accuracy


@pytest.mark.parametrize("set_name", MIN_ACCURACIES)
def test_untuned_set_gets_no_proposal_on_the_wrong_task(set_name):
    wrong_count = sum(
        not list_targets(predict_label(text)) <= list_targets("; ".join(expected))
        for text, expected in load_labels(set_name).items()
    )

    assert wrong_count == 0
