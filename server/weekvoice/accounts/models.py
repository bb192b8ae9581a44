from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.utils import timezone

from weekvoice.core.models import BaseModel, Language


class Plan(models.TextChoices):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class User(BaseModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    name = models.CharField(max_length=100, blank=True)
    locale = models.CharField(max_length=2, choices=Language, default=Language.ENGLISH)
    trial_ends_at = models.DateTimeField()
    paid_until = models.DateTimeField(null=True)
    plan_changed_at = models.DateTimeField(null=True)

    USERNAME_FIELD = "email"

    @property
    def plan(self) -> Plan:
        now = timezone.now()
        if self.paid_until and now < self.paid_until:
            return Plan.ACTIVE
        return Plan.TRIAL if now < self.trial_ends_at else Plan.EXPIRED

    @property
    def display_name(self) -> str:
        return self.name or self.email


class SignInCode(BaseModel):
    """The one outstanding code of an address; a new request replaces it."""

    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)


class Session(BaseModel):
    """One sign-in on one device. Deleting it invalidates its access and refresh tokens."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    refreshed_at = models.DateTimeField(default=timezone.now)
