from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from weekvoice.integrations.sources.calendars.flights import load_airport_positions, parse_flight

DURATION = timedelta(minutes=90)
AIRPORT_CODES = st.deferred(lambda: st.sampled_from(sorted(load_airport_positions())))
TRAIN_TITLES = [
    "Your train from {} to {}",
    "Zug LH 3412 {} - {}",
    "Journey Details: Leeds ({}) to York ({})",
    "{} ➞ {}",
    "ICE 577 {} -> {}",
    "RJ 63 {} to {}",
]
FLIGHT_TITLES = [
    "Your flight from {} to {}",
    "Flight: LH 123 from {} to {}",
    "Flight LX123: {} - {}",
    "✈ {}\u200b→\u200b{} • LH\u00a0123",
    "Rückflug {}-{}",
]


def read_route(title, location=""):
    route = parse_flight(title, location, DURATION)
    return route and tuple(end.airport or end.city for end in (route.departure, route.arrival))


@pytest.mark.parametrize(
    ("title", "location", "expected_route"),
    [
        ("Flight to Berlin (LH 123)", "Budapest BUD", ("BUD", "Berlin")),
        ("Flug nach New York (LH 410)", "München MUC", ("MUC", "New York")),
        ("Repülőjárat ide: Berlin (LH 123)", "Budapest BUD", ("BUD", "Berlin")),
        ("Vol vers Berlin (AF 123)", "Paris CDG", ("CDG", "Berlin")),
        (
            "KLM flight 123 to Berlin (ABC123)",
            "Schiphol (Amsterdam, North Holland, Netherlands)",
            ("Amsterdam", "Berlin"),
        ),
        ("LH123 BUD to BER", "Budapest (BUD)", ("BUD", "BER")),
        ("Flug nach BERLIN DE", "Von MUNICH DE", ("Munich", "Berlin")),
        ("Flug München – Lissabon", "", ("München", "Lissabon")),
        ("Flight from Munich (MUC) to Lisbon (LIS)", "", ("MUC", "LIS")),
        ("Flight to Porto from Vienna", "", ("Vienna", "Porto")),
        ("✈️ Lisbon", "", ("", "Lisbon")),
        ("Flug LH 123", "", ("", "")),
        ("Ihr Flug", "Köln (EW123)", ("Köln", "")),
    ],
)
def test_flight_is_recognized(title, location, expected_route):
    assert read_route(title, location) == expected_route


@pytest.mark.parametrize(
    "title",
    [
        "Anna: ✈ BUD→BER • LH 123",
        "Book flight to Berlin",
        "Flug nach Berlin buchen",
        "Flight Levels Workshop",
        "Flight to quality",
        "Q1 2027 CRM to SAP",
        "GR 123 EDB to KGX",
        "Workshop Berlin (B2 101)",
    ],
)
def test_other_event_is_not_a_flight(title):
    assert read_route(title) is None


@given(st.sampled_from(TRAIN_TITLES), AIRPORT_CODES, AIRPORT_CODES)
def test_station_code_is_never_an_airport(template, origin, destination):
    assert read_route(template.format(origin, destination), f"Central ({origin})") is None


@given(st.sampled_from(FLIGHT_TITLES), AIRPORT_CODES, AIRPORT_CODES)
def test_flight_between_any_airports_is_recognized(template, origin, destination):
    assert read_route(template.format(origin, destination)) == (origin, destination)
