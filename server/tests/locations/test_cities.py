import pytest

from tests.locations.support import get_city
from weekvoice.core.geometry import Position
from weekvoice.locations.airports import find_flight_city
from weekvoice.locations.cities import find_nearest_city, search_cities
from weekvoice.locations.city_index import query_cities, read_translations
from weekvoice.locations.place_text import find_place_city, names_city


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("Vienna", "Vienna"),
        ("wien", "Vienna"),
        ("Bécs", "Vienna"),
        ("becs", "Vienna"),
        ("Münc", "Munich"),
        ("Muenchen", "Munich"),
        ("Roma", "Rome"),
        ("gyor", "Győr"),
        ("Kolozsv", "Cluj-Napoca"),
        ("wroclaw", "Wrocław"),
        (" new  york ", "New York"),
    ],
)
def test_search_finds_city_by_any_name(text, expected_name):
    assert str(search_cities(text)[0]) == expected_name


@pytest.mark.parametrize("text", ["*", "%", "'", "?", "[", "qqqq"])
def test_search_treats_text_literally(text):
    assert search_cities(text) == []


def test_search_names_city_and_country_in_the_users_language(client, membership):
    membership.user.locale = "hu"

    [city, *_] = client.get("/api/v1/cities", {"text": "Wien"}).json()["results"]

    assert (city["name"], city["area"]) == ("Bécs", "Ausztria")


def test_every_translation_belongs_to_a_listed_city():
    city_ids = read_translations()

    assert [city_id for city_id in city_ids if not query_cities("WHERE id = :id", id=city_id)] == []


@pytest.mark.parametrize(
    ("position", "expected_name"),
    [
        pytest.param(Position(48.17, 16.38), "Vienna", id="Favoriten"),
        pytest.param(Position(47.57, 19.09), "Budapest", id="Újpest"),
        pytest.param(Position(47.48, 19.25), "Budapest", id="Rákoskeresztúr"),
        pytest.param(Position(52.54, 13.20), "Berlin", id="Spandau"),
        pytest.param(Position(53.55, 9.93), "Hamburg", id="Altona"),
        pytest.param(Position(40.65, -73.95), "New York", id="Brooklyn"),
        pytest.param(Position(52.40, 13.06), "Potsdam", id="beside Berlin"),
        pytest.param(Position(51.48, 7.22), "Bochum", id="beside Essen"),
        pytest.param(Position(48.57, 7.82), "Kehl", id="across the border from Strasbourg"),
    ],
)
def test_nearest_city_counts_a_district_as_its_city(position, expected_name):
    assert str(find_nearest_city(position)) == expected_name


@pytest.mark.parametrize("position", [Position(40, -40), Position(90, 0), Position(0, 180)])
def test_remote_position_has_no_city(position):
    assert find_nearest_city(position) is None


@pytest.mark.parametrize(
    ("flight_end", "expected_name"),
    [
        (("VIE", "", ""), "Vienna"),
        (("FRA", "", ""), "Frankfurt"),
        (("STN", "", ""), "London"),
        (("BSL", "", ""), "Basel"),
        (("", "Lissabon", ""), "Lisbon"),
        (("", "MUNICH", "DE"), "Munich"),
    ],
)
def test_flight_end_resolves_to_the_city_served(flight_end, expected_name):
    assert str(find_flight_city(*flight_end)) == expected_name


@pytest.mark.parametrize("city_name", ["", "Quality"])
def test_unknown_flight_end_has_no_city(city_name):
    assert find_flight_city("", city_name, "") is None


@pytest.mark.parametrize(
    ("text", "expected_city"),
    [
        ("Congress Center Hamburg", ("Hamburg", "DE")),
        ("Messe Frankfurt am Main", ("Frankfurt", "DE")),
        ("Universitat Pompeu Fabra, Barcelona, Spain", ("Barcelona", "ES")),
        ("Bristol, Kärntner Ring 1, 1010 Wien, Österreich", ("Vienna", "AT")),
        ("Hotel Amsterdam, Hamburg", ("Hamburg", "DE")),
        ("Rua Augusta 1, 1100-048 Lisboa, Portugal", ("Lisbon", "PT")),
        ("6720 Szeged, Dóm tér 1.", ("Szeged", "HU")),
        ("Passau", ("Passau", "DE")),
        ("Seestraße 1, 6900 Bregenz", ("Bregenz", "AT")),
        ("Redwood City, CA", ("Redwood City", "US")),
        ("Paris, TX 75460", ("Paris", "US")),
        ("Seattle, Washington, USA", ("Seattle", "US")),
    ],
)
def test_place_text_resolves_to_its_city(text, expected_city):
    city = find_place_city(text, "DE")

    assert (str(city), city.country) == expected_city


@pytest.mark.parametrize(
    "text",
    [
        "",
        "Zoom",
        "Germany",
        "Mexico",
        "Holiday",
        "University",
        "Hotel Bristol",
        "Home office",
        "Microsoft Teams",
        "Room Tokyo",
        "Besprechungsraum Berlin",
        "https://meet.example/paris",
    ],
)
def test_place_text_without_a_city_resolves_to_none(text):
    assert find_place_city(text, "DE") is None


@pytest.mark.parametrize(
    ("text", "city_name", "language", "is_expected"),
    [
        ("Greetings from Vienna!", "Vienna", "en", True),
        ("What a day #vienna", "Vienna", "en", True),
        ("Im Wiener Kaffeehaus", "Vienna", "de", True),
        ("Ma Bécsben dolgozom.", "Vienna", "hu", True),
        ("Rómából jelentkezem.", "Rome", "hu", True),
        ("A nice idea", "Nice", "en", False),
        ("Romeo and Juliet", "Rome", "en", False),
    ],
)
def test_text_names_city(text, city_name, language, is_expected):
    assert names_city(text, get_city(city_name), language) is is_expected
