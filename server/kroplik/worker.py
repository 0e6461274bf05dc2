"""The Celery tasks that wrap the jobs, and their schedule."""

from celery import Celery, signals
from celery.schedules import crontab

from kroplik.core.database import run_job
from kroplik.core.logs import configure_logging
from kroplik.register.jobs import update_register
from kroplik.settings import WorkerSettings
from kroplik.sync.purge import purge_deleted_records

PURGE_TASK = "kroplik.purge"
REGISTER_UPDATE_TASK = "kroplik.update_register"
MAX_RETRY_COUNT = 3
FIRST_RETRY_DELAY_SECONDS = 300
# Below the hour after which Redis delivers an unacknowledged task again.
MAX_RETRY_DELAY_SECONDS = 1800


def set_up_logging(**_: object) -> None:
    configure_logging()


def create_celery_app(settings: WorkerSettings) -> Celery:
    app = Celery("kroplik", broker=str(settings.redis_url), set_as_current=False)
    app.conf.update(
        timezone="Europe/Warsaw",
        # Both jobs are idempotent, so a task cut short by a crash can run again.
        task_acks_late=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        beat_schedule={
            "purge": {"task": PURGE_TASK, "schedule": crontab(hour=3, minute=10)},
            "update-register": {
                "task": REGISTER_UPDATE_TASK,
                "schedule": crontab(day_of_week="monday", hour=3, minute=40),
            },
        },
    )
    # With a receiver connected, Celery leaves the JSON logging in place.
    signals.setup_logging.connect(set_up_logging)

    def run_purge() -> None:
        run_job(purge_deleted_records, settings)

    def run_register_update() -> None:
        run_job(update_register, settings)

    for name, function in [(PURGE_TASK, run_purge), (REGISTER_UPDATE_TASK, run_register_update)]:
        app.task(
            function,
            name=name,
            shared=False,
            autoretry_for=(Exception,),
            max_retries=MAX_RETRY_COUNT,
            retry_backoff=FIRST_RETRY_DELAY_SECONDS,
            retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        )
    return app
