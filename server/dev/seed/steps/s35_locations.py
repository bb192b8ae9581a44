"""Gives the owner a home city, which turns the demo calendar's flights into a stay in Lisbon."""

from dev.seed.account import DemoAccount
from weekvoice.locations.services import set_home_city

MUNICH_ID = 2867714


def seed_data(account: DemoAccount) -> None:
    owner = account.membership.user
    set_home_city(owner, MUNICH_ID)
    owner.travel_changes.all().delete()
