import gc
from importlib import import_module

from django.conf import settings

from weekvoice.brands.regions import get_time_zone_names
from weekvoice.locations.city_index import load_index
from weekvoice.scheduling.public_holidays import load_holiday_calendars


def preload_data() -> None:
    """Loads what the first request to several endpoints would wait a second or more for.

    The masking lexicons are left out: they take 50 MiB, and few requests need them.
    """
    import_module(settings.ROOT_URLCONF)
    # First, so that the later steps reuse the memory that parsing the city list frees.
    load_index()
    load_holiday_calendars()
    get_time_zone_names()
    # A full garbage collection would otherwise traverse all of this during some request.
    gc.collect()
    gc.freeze()
