from django.db import models

from weekvoice.accounts.models import User
from weekvoice.core.geometry import Position, compute_distance_km
from weekvoice.core.models import BaseModel

TRAVEL_DISTANCE_KM = 50


class LocationOrigin(models.TextChoices):
    """In order of priority."""

    DEVICE = "device"
    MANUAL = "manual"
    CALENDAR = "calendar"


class City(models.Model):
    """An entry of the city list. It is saved on first use, so that reads never load the list.

    `id` is the GeoNames id, `names` maps each language to a name, and `region` is a US state.
    """

    id = models.PositiveIntegerField(primary_key=True)
    names = models.JSONField()
    country = models.CharField(max_length=2)
    region = models.CharField(max_length=2, blank=True)
    latitude = models.FloatField()
    longitude = models.FloatField()
    population = models.PositiveIntegerField()
    timezone = models.CharField(max_length=64)

    def __str__(self) -> str:
        return self.get_name("en")

    @property
    def position(self) -> Position:
        return Position(self.latitude, self.longitude)

    def get_name(self, language: str) -> str:
        return str(self.names[language])

    def is_near(self, other: "City") -> bool:
        return compute_distance_km(self.position, other.position) <= TRAVEL_DISTANCE_KM


class Home(BaseModel):
    user = models.OneToOneField(User, models.CASCADE, related_name="home")
    city = models.ForeignKey(City, models.PROTECT, related_name="+")


class Location(BaseModel):
    """Days at `place`, `end_date` included. A `rejected` row says that the user is not there.

    With `is_flight`, the row holds the days of a journey by air and is no stay. Its `place` is
    the end of the journey that is away from home, if there is one.
    """

    user = models.ForeignKey(User, models.CASCADE, related_name="locations")
    place = models.ForeignKey(City, models.PROTECT, null=True, related_name="+")
    start_date = models.DateField()
    end_date = models.DateField()
    origin = models.CharField(max_length=10, choices=LocationOrigin)
    is_flight = models.BooleanField(default=False)
    rejected = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["user", "end_date"])]
