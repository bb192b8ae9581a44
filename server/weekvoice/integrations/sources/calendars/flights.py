"""Recognizes flights in the titles that Gmail, Outlook, TripIt, airlines and people write.

Three-letter codes and arrows also describe trains, and many station codes equal an airport's code.
A flight therefore needs a word for "flight", or a flight number together with a plausible route.
"""

import re
import unicodedata
from datetime import timedelta
from functools import cache

import airportsdata

from weekvoice.core.geometry import Position, compute_distance_km
from weekvoice.integrations.sources.adapter import FlightEndpoint, FlightRoute

MAX_CITY_LENGTH = 60
MAX_SPEED_KILOMETERS_PER_HOUR = 1100
MIN_SPEED_KILOMETERS_PER_HOUR = 400
MAX_GROUND_HOURS = 2

FLIGHT_WORD = r"(?i:\b(?:flight|(?:hin|rück|weiter|ab)?flug|repül(?:és|ő|őút|őjárat))\b)|✈|🛫"
FLIGHT_NUMBER = r"\b(?:[A-Z]{2}|[A-Z]\d|\d[A-Z]) ?\d{1,4}\b"
ARROW = r"(?:->|[-–—→➞➔➜>/✈]|\b(?:to|nach)\b)"
FLIGHT_WORD_PATTERN = re.compile(FLIGHT_WORD)
FLIGHT_NUMBER_PATTERN = re.compile(FLIGHT_NUMBER)
CODE_ROUTE_PATTERN = re.compile(rf"\b([A-Z]{{3}})\)? ?{ARROW} ?(?:[^()]*\()?([A-Z]{{3}})\b")
# Tried in order on the title without its flight word, flight number and booking code.
NAMED_ROUTE_PATTERNS = [
    re.compile(r"\b(?:from|von) (?P<departure>.+?) (?:to|nach) (?P<arrival>.+)"),
    re.compile(r"\b(?:to|nach) (?P<arrival>.+?) (?:from|von|ab) (?P<departure>.+)"),
    re.compile(r"^(?:\d+ )?(?:to |nach |ide:|->|→)(?P<arrival>.+)"),
    re.compile(r"^(?P<departure>.+?)(?: ?(?:->|[–→➞➔➜]) ?| (?:-|to|nach) )(?P<arrival>.+)"),
    re.compile(r"^(?P<arrival>[\w ]+)$"),
]
# Gmail in any language: the title ends with the destination and the flight number.
GMAIL_TITLE_PATTERN = re.compile(rf"(?P<arrival>(?: [A-ZÀ-Ž][\w.'-]*)+) \({FLIGHT_NUMBER}\)$")
AIRPORT_CODE_PATTERN = re.compile(r"\(([A-Z]{3})\)|(?:^|[^A-Z] )([A-Z]{3})$")
# Outlook: "Munich Airport (Munich, Bavaria, Germany)".
PARENTHESIZED_CITY_PATTERN = re.compile(r"\(([^,()]+),[^()]*\)")
CITY_PATTERN = re.compile(
    r"(?:Von |From )?(?P<city>[^\W\d_][^\d(),;:|•·]*?)(?: (?P<country>[A-Z]{2}))?"
    r"(?: ?[\d(,;:|•·]| [-–] |$)"
)
GROUND_TRANSPORT_PATTERN = re.compile(
    r"\b(train|rail|amtrak|eurostar|station|zug|bahn|\w*bahnhof|hbf|vonat|pályaudvar|busz"
    r"|ferry|fähre|(?-i:[Bb]us))\b",
    re.IGNORECASE,
)
# Train categories, and quarters, half-years, fiscal years and calendar weeks.
OTHER_NUMBER_PATTERN = re.compile(r"IC|EC|EN|IR|NJ|RB|RE|RJ|Q[1-4]|H[12]|FY|KW|CW")
REMINDER_PATTERN = re.compile(
    r"\b((re)?book|cancel|check[- ]?in|pick[- ]?up|(um)?buchen|stornieren|einchecken|abholen"
    r"|(le)?foglal\w*)\b",
    re.IGNORECASE,
)
# Flighty puts the traveller's name before a friend's flight.
FRIEND_PATTERN = re.compile(r"[^:]+: ?✈")
INVISIBLE_PATTERN = re.compile("[\u200b-\u200f\u2060\ufe0e\ufe0f]")


@cache
def load_airport_positions() -> dict[str, Position]:
    return {
        code: Position(airport["lat"], airport["lon"])
        for code, airport in airportsdata.load("IATA").items()
    }


def is_airport_code(code: str) -> bool:
    return code in load_airport_positions()


def is_plausible_duration(departure_code: str, arrival_code: str, duration: timedelta) -> bool:
    positions = load_airport_positions()
    kilometers = compute_distance_km(positions[departure_code], positions[arrival_code])
    min_hours = kilometers / MAX_SPEED_KILOMETERS_PER_HOUR
    max_hours = kilometers / MIN_SPEED_KILOMETERS_PER_HOUR + MAX_GROUND_HOURS
    return min_hours <= duration / timedelta(hours=1) <= max_hours


def normalize_spacing(text: str) -> str:
    return " ".join(unicodedata.normalize("NFKC", INVISIBLE_PATTERN.sub("", text)).split())


def parse_endpoint(text: str) -> FlightEndpoint:
    """Reads "Budapest BUD", "Budapest (BUD)", "Von MUNICH DE", "Berlin" and Outlook's form."""
    text = text.strip()
    code_match = AIRPORT_CODE_PATTERN.search(text)
    if code_match and is_airport_code(code := code_match[1] or code_match[2]):
        return FlightEndpoint(airport=code)
    if city_match := PARENTHESIZED_CITY_PATTERN.search(text):
        text = city_match[1]
    match = CITY_PATTERN.match(text)
    if not match or len(match["city"]) > MAX_CITY_LENGTH or match["city"].islower():
        return FlightEndpoint()
    city = match["city"].title() if match["city"].isupper() else match["city"]
    return FlightEndpoint(city=city, country=match["country"] or "")


def build_airport_endpoint(code: str) -> FlightEndpoint:
    """A closed airport or a metropolitan code leaves that end of the flight unknown."""
    return FlightEndpoint(airport=code if is_airport_code(code) else "")


def parse_named_route(text: str, location: str, flight_number: str) -> FlightRoute | None:
    """`text` is what follows the flight word."""
    text = FLIGHT_NUMBER_PATTERN.sub("", text).replace("()", "").strip(" :•·-")
    for pattern in NAMED_ROUTE_PATTERNS:
        if match := pattern.search(text):
            departure = parse_endpoint(match.groupdict().get("departure") or location)
            arrival = parse_endpoint(match["arrival"])
            # Without a preposition, "Flight Levels Workshop" would be a flight.
            is_explicit = pattern is not NAMED_ROUTE_PATTERNS[-1] or " " not in text
            if flight_number or (is_explicit and arrival != FlightEndpoint()):
                return FlightRoute(departure, arrival, flight_number)
            return None
    if flight_number:
        return FlightRoute(parse_endpoint(location), FlightEndpoint(), flight_number)
    return None


def parse_numbered_route(
    title: str, location: str, flight_number: str, duration: timedelta
) -> FlightRoute | None:
    """Reads a title that has a flight number but no known word for "flight"."""
    if OTHER_NUMBER_PATTERN.match(flight_number) or GROUND_TRANSPORT_PATTERN.search(location):
        return None
    if code_match := CODE_ROUTE_PATTERN.search(title):
        origin, destination = code_match.groups()
        if not (is_airport_code(origin) and is_airport_code(destination)):
            return None
        if not is_plausible_duration(origin, destination, duration):
            return None
        return FlightRoute(FlightEndpoint(origin), FlightEndpoint(destination), flight_number)
    departure = parse_endpoint(location)
    if departure.airport and (match := GMAIL_TITLE_PATTERN.search(title)):
        return FlightRoute(departure, parse_endpoint(match["arrival"]), flight_number)
    return None


def parse_flight(title: str, location: str, duration: timedelta) -> FlightRoute | None:
    """Returns the route of the user's own flight, or None. `location` is the departure."""
    title, location = normalize_spacing(title), normalize_spacing(location)
    word_match = FLIGHT_WORD_PATTERN.search(title)
    # Eurowings puts the flight number into the location.
    number_match = FLIGHT_NUMBER_PATTERN.search(f"{title} | {location}" if word_match else title)
    if not word_match and not number_match:
        return None
    if GROUND_TRANSPORT_PATTERN.search(title) or REMINDER_PATTERN.search(title):
        return None
    if FRIEND_PATTERN.match(title):
        return None
    flight_number = number_match[0].replace(" ", "") if number_match else ""
    if not word_match:
        return parse_numbered_route(title, location, flight_number, duration)
    code_match = CODE_ROUTE_PATTERN.search(title)
    if code_match and any(map(is_airport_code, code_match.groups())):
        departure, arrival = map(build_airport_endpoint, code_match.groups())
        return FlightRoute(departure, arrival, flight_number)
    remainder = FLIGHT_WORD_PATTERN.sub("", title[word_match.end() :])
    return parse_named_route(remainder, location, flight_number)
