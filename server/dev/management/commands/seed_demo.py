import importlib
import pkgutil
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed import steps
from dev.seed.account import DEMO_EMAIL, create_demo_account
from weekvoice.accounts.models import User


class Command(BaseCommand):
    help = "Creates the demo account, dated relative to today, unless it exists."
    requires_system_checks = ()

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.filter(email=DEMO_EMAIL).exists():
            return
        account = create_demo_account()
        for step in pkgutil.iter_modules(steps.__path__, f"{steps.__name__}."):
            importlib.import_module(step.name).seed_data(account)
