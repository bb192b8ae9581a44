from datetime import date

from weekvoice.locations.cities import list_cities_named, save_cities
from weekvoice.locations.models import Home, LocationOrigin

TODAY = date(2027, 1, 8)
VIENNA_READING = {"latitude": 48.21, "longitude": 16.37, "timezone": "Europe/Berlin"}
MUNICH_READING = {"latitude": 48.14, "longitude": 11.58, "timezone": "Europe/Berlin"}


def get_city(name):
    return list_cities_named(name, includes_aliases=False)[0]


def create_city(name):
    city = get_city(name)
    save_cities(city)
    return city


def create_location(user, city_name, start_date, end_date=None, **fields):
    return user.locations.create(
        place=create_city(city_name),
        start_date=start_date,
        end_date=end_date or start_date,
        **{"origin": LocationOrigin.MANUAL, **fields},
    )


def create_home(user):
    Home.objects.get_or_create(user=user, city=create_city("Munich"))


def follow_user(brand, user):
    """Makes `brand` follow `user`, who lives in Munich."""
    create_home(user)
    brand.followed_user = user
    brand.save()
    return user


def add_stay(client, city_name, start_date, end_date=None, **body):
    dates = {"startDate": start_date, "endDate": end_date or start_date}
    return client.post("/api/v1/locations", {"cityId": get_city(city_name).id, **dates, **body})


def report_reading(client, reading):
    return client.put("/api/v1/locations/device", reading)


def reject_place(client, city_name, day):
    body = {"cityId": get_city(city_name).id, "date": day}
    return client.post("/api/v1/locations/rejections", body).json()


def get_calendar(client, **query):
    dates = {"startDate": "2027-01-01", "endDate": "2027-01-31"}
    return client.get("/api/v1/calendar", {**dates, **query}).json()


def list_travel_cities(client):
    """Maps the day of the month of each travel day in January to its city."""
    places = {day["date"]: day["location"]["place"] for day in get_calendar(client)["travelDays"]}
    return {date.fromisoformat(day).day: place and place["name"] for day, place in places.items()}
