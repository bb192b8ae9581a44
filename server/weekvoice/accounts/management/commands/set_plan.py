from argparse import ArgumentParser
from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from weekvoice.accounts.models import Plan, User


class Command(BaseCommand):
    help = "Sets a user's plan: trial or active for --days from now, or expired."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")
        parser.add_argument("plan", choices=Plan.values)
        parser.add_argument("--days", type=int, default=30)

    def handle(self, *args: Any, email: str, plan: str, days: int, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"no user has email={email}")
        now = timezone.now()
        ends_at = now + timedelta(days=days)
        user.paid_until = ends_at if plan == Plan.ACTIVE else None
        user.trial_ends_at = ends_at if plan == Plan.TRIAL else min(user.trial_ends_at, now)
        # Webhook timestamps have whole seconds; one from this second must not count as older.
        user.plan_changed_at = now.replace(microsecond=0)
        user.save()
        self.stdout.write(f"{user.email} has plan={user.plan}")
