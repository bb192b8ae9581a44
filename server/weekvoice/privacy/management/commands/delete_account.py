from argparse import ArgumentParser
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from weekvoice.accounts.models import User
from weekvoice.privacy.deletion import delete_account
from weekvoice.privacy.errors import OwnershipTransferRequiredError


class Command(BaseCommand):
    help = "Deletes an account as the app does, for a user who asks by e-mail."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("email")

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        user = User.objects.filter(email=email.lower()).first()
        if user is None:
            raise CommandError(f"no user has email={email}")
        try:
            delete_account(user)
        except OwnershipTransferRequiredError as error:
            raise CommandError(error) from None
        self.stdout.write(f"Deleted {user.email}")
