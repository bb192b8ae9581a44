from datetime import timedelta
from uuid import uuid4

import pytest

from dev.sample_article import TITLE
from tests.factories import BrandFactory, ChannelFactory, IdeaFactory
from weekvoice.brands.models import Network
from weekvoice.ideas.links import fail_stalled_links, find_shared_url, read_link
from weekvoice.ideas.models import Idea, LinkStatus
from weekvoice.ideas.selectors import list_usable_ideas


def save_idea(client, text, **fields):
    return client.post("/api/v1/ideas", {"text": text, **fields}).json()


def save_link(client, url):
    read_link(save_idea(client, url)["id"])
    return Idea.objects.get()


def test_create_idea_replay_stores_one_idea(client):
    idea_id = uuid4()

    save_idea(client, "An idea", id=idea_id)
    save_idea(client, "An idea", id=idea_id)

    assert Idea.objects.get().id == idea_id


def test_create_idea_refuses_id_of_another_workspace(client):
    assert save_idea(client, "An idea", id=IdeaFactory().id)["code"] == "not_found"


def test_create_idea_accepts_longest_text(client):
    assert save_idea(client, "Árvíztűrő " * 19_999 + "Árvíztűrő.")["splitCount"] == 6


def test_create_idea_refuses_longer_text(client):
    error = save_idea(client, "a" * 200_001)

    assert (error["code"], Idea.objects.count()) == ("idea_too_long", 0)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A price is easier to say with three options", "Nordlicht"),
        ("Typography matters more than the logo", "Studio Elf"),
        ("Wir haben heute die Werkstatt aufgeräumt", "Studio Elf"),
        ("Pricing story for studio elf", "Studio Elf"),
        ("Hello", "Nordlicht"),
    ],
)
def test_create_idea_suggests_fitting_brand_at_once(client, workspace, text, expected):
    BrandFactory(workspace=workspace, name="Nordlicht", topics=["Pricing"])
    BrandFactory(workspace=workspace, name="Studio Elf", topics=["Typografie"], language="de")

    save_idea(client, text)

    assert Idea.objects.get().suggested_brand.name == expected


@pytest.mark.parametrize("text", ["Új bor érkezik a Tokaji Pincészetbe", "Szüret a pincészetnél"])
def test_brand_name_with_a_case_suffix_is_recognized(client, workspace, text):
    BrandFactory(workspace=workspace, name="Füredi Pékség", language="hu")
    expected = BrandFactory(workspace=workspace, name="Tokaji Pincészet", language="hu")

    save_idea(client, text)

    assert Idea.objects.get().suggested_brand == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A thought", Network.LINKEDIN_PROFILE),
        ("Photos of the new office", Network.INSTAGRAM),
        ("Something for Facebook", Network.FB_PAGE),
    ],
)
def test_create_idea_suggests_fitting_channel(client, brand, text, expected):
    for network in (Network.INSTAGRAM, Network.LINKEDIN_PROFILE, Network.FB_PAGE):
        ChannelFactory(brand=brand, network=network)

    save_idea(client, text)

    assert Idea.objects.get().suggested_channel.network == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Worth a read: https://blog.example/a?b=1.", "https://blog.example/a?b=1"),
        ("www.blog.example/a", "https://www.blog.example/a"),
        ("https://blog.example/a or https://blog.example/b", ""),
        ("word " * 31 + "https://blog.example/a", ""),
    ],
)
def test_find_shared_url_takes_only_link_of_short_text(text, expected):
    assert find_shared_url(text) == expected


def test_link_is_reduced_to_its_article(client, standins):
    idea = save_link(client, f"{standins.url}/blog.example/pricing")

    assert (idea.link_status, idea.title, idea.split_count) == (LinkStatus.READ, TITLE, 4)
    assert "Imprint" not in idea.text


@pytest.mark.parametrize("path", ["/blog.example/paywall", "/blog.example/missing", "/inspect/llm"])
def test_unreadable_link_is_kept_and_is_no_material(client, standins, workspace, path):
    idea = save_link(client, f"{standins.url}{path}")

    assert (idea.link_status, idea.text) == (LinkStatus.FAILED, f"{standins.url}{path}")
    assert not list_usable_ideas(workspace.id).exists()


def test_link_to_private_address_is_not_read(client, standins, settings):
    settings.PRIVATE_ADDRESS_ALLOWLIST = []

    assert save_link(client, f"{standins.url}/blog.example/pricing").link_status == "failed"


def test_pasted_text_makes_unreadable_link_usable(client, standins, workspace):
    idea = save_link(client, f"{standins.url}/blog.example/paywall")

    client.put(f"/api/v1/ideas/{idea.id}/text", {"text": f"{idea.text}\n\n{'word ' * 40}"})

    assert list_usable_ideas(workspace.id).get().link_status == LinkStatus.READ


def test_link_whose_task_was_lost_fails_visibly(client, clock):
    save_idea(client, "https://blog.example/a")
    clock.shift(timedelta(minutes=4))

    fail_stalled_links()

    assert Idea.objects.get().link_status == LinkStatus.FAILED
