"""The demo account that every other seed step adds to."""

from dataclasses import dataclass
from datetime import time, timedelta

from django.utils import timezone

from weekvoice.accounts.models import User
from weekvoice.brands.channels import create_channel
from weekvoice.brands.models import Brand, Network
from weekvoice.brands.services import create_brand
from weekvoice.workspaces.models import Membership, Role, Workspace

DEMO_EMAIL = "demo@weekvoice.example"


@dataclass(frozen=True)
class DemoAccount:
    membership: Membership
    consultancy: Brand
    studio: Brand


def create_demo_account() -> DemoAccount:
    owner = User.objects.create(
        email=DEMO_EMAIL, name="Mara Lindqvist", trial_ends_at=timezone.now() + timedelta(days=12)
    )
    workspace = Workspace.objects.create(owner=owner, name="Lindqvist & Co")
    membership = Membership.objects.create(workspace=workspace, user=owner, role=Role.OWNER)
    consultancy = create_brand(
        membership,
        {
            "name": "Nordlicht",
            "language": "en",
            "timezone": "Europe/Berlin",
            "holiday_region": "BY",
            "posting_days": [0, 2, 4],
            "topics": ["Strategy workshops", "Pricing", "Leading small teams"],
            "audience": "Founders and managing directors of companies with 20 to 200 people",
            "website_url": "https://nordlicht.example",
        },
    )
    studio = create_brand(
        membership,
        {
            "name": "Studio Elf",
            "language": "de",
            "timezone": "Europe/Berlin",
            "holiday_region": "BY",
            "posting_days": [1, 3],
            "default_times": [time(12, 30)],
            "topics": ["Markendesign", "Skizzen und Entwürfe", "Typografie"],
            "audience": "Inhaberinnen und Inhaber kleiner Läden, Cafés und Manufakturen",
            "color": "#8A2D52",
        },
    )
    for network in (Network.LINKEDIN_PROFILE, Network.LINKEDIN_PAGE, Network.FB_PAGE):
        create_channel(membership, brand=consultancy, network=network)
    for network in (Network.INSTAGRAM, Network.TIKTOK):
        create_channel(membership, brand=studio, network=network)
    return DemoAccount(membership, consultancy, studio)
