from datetime import date, time

import pytest

from weekvoice.core.time_zones import convert_to_utc


@pytest.mark.parametrize(
    ("local_date", "local_time", "expected"),
    [
        pytest.param(date(2027, 3, 23), time(9), "2027-03-23T08:00:00+00:00", id="before DST"),
        pytest.param(date(2027, 3, 30), time(9), "2027-03-30T07:00:00+00:00", id="during DST"),
        pytest.param(date(2027, 3, 28), time(2, 30), "2027-03-28T01:30:00+00:00", id="skipped"),
        pytest.param(date(2027, 10, 31), time(2, 30), "2027-10-31T00:30:00+00:00", id="repeated"),
    ],
)
def test_convert_to_utc_follows_daylight_saving_time(local_date, local_time, expected):
    assert convert_to_utc(local_date, local_time, "Europe/Berlin").isoformat() == expected
