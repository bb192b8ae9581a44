import re
from collections.abc import Iterable
from typing import NamedTuple

NAMED_ADDRESS_PATTERN = re.compile(r"([^\W\d_]{2,40})[._]([^\W\d_]{2,40})@")


class Person(NamedTuple):
    name: str
    address: str


def get_person_name(person: Person) -> str:
    """Returns the display name, or the name in an address such as `anna.keller@`, or ""."""
    if person.name and "@" not in person.name:
        return person.name.strip("'\" ")
    match = NAMED_ADDRESS_PATTERN.match(person.address)
    return f"{match[1]} {match[2]}".title() if match else ""


def list_other_names(people: Iterable[Person], own_addresses: Iterable[str]) -> set[str]:
    excluded_addresses = {address.lower() for address in own_addresses if address}
    others = (person for person in people if person.address.lower() not in excluded_addresses)
    return set(filter(None, map(get_person_name, others)))
