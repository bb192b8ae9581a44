from collections.abc import Callable
from datetime import timedelta
from typing import TYPE_CHECKING, Any

from celery import current_app, shared_task
from celery.schedules import crontab
from celery.signals import celeryd_after_setup

if TYPE_CHECKING:
    from celery import Task


def register_periodic_task(
    schedule: timedelta | crontab,
) -> Callable[[Callable[[], None]], "Task[[], None]"]:
    """Decorator that declares a Celery task and adds it to the beat schedule.

    A run with a `timedelta` schedule expires when the next is due, so an outage leaves no backlog.
    """

    def register_task(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        options = {"expires": schedule.total_seconds()} if isinstance(schedule, timedelta) else {}
        entry = {"task": name, "schedule": schedule, "options": options}
        current_app.conf.beat_schedule[name] = entry
        return shared_task(name=name)(function)

    return register_task


def run_at_worker_start(function: Callable[[], None]) -> Callable[[], None]:
    """Calls `function` before a worker of the default queue takes its first task."""

    def handle_setup(instance: Any, **_arguments: Any) -> None:
        application = instance.app
        if application.conf.task_default_queue in application.amqp.queues.consume_from:
            function()

    celeryd_after_setup.connect(handle_setup, weak=False)
    return function
