import re

import pytest

from config.env import SERVER_DIRECTORY
from weekvoice.core.translation import load_catalog

PACKAGES = sorted(path.parent.name for path in SERVER_DIRECTORY.glob("weekvoice/*/messages"))


def get_placeholders_by_key(package, language):
    catalog = load_catalog(package, language)
    return {key: set(re.findall(r"{(\w+)}", str(entry))) for key, entry in catalog.items()}


@pytest.mark.parametrize("language", ["de", "hu"])
@pytest.mark.parametrize("package", PACKAGES)
def test_catalog_has_the_keys_and_placeholders_of_the_english_one(package, language):
    assert get_placeholders_by_key(package, language) == get_placeholders_by_key(package, "en")
