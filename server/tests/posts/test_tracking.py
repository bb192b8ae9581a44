from uuid import UUID, uuid4

import pytest

from tests.factories import PostFactory
from weekvoice.brands.models import Network
from weekvoice.posts.revisions import save_revision
from weekvoice.posts.tracking import has_tracked_link, tag_site_links

POST_ID = UUID(int=1)
UTM = f"utm_medium=social&utm_campaign=posts&utm_source=linkedin&utm_content={POST_ID}"


def tag_text(text, network=Network.LINKEDIN_PAGE, post_id=POST_ID):
    return tag_site_links(
        text, website_url="https://www.site.example", network=network, post_id=post_id
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("See https://site.example/a.", f"See https://site.example/a?{UTM}."),
        ("(www.Site.example)", f"(www.Site.example?{UTM})"),
        ("„https://blog.site.example/ár“", f"„https://blog.site.example/ár?{UTM}“"),
        ("https://site.example/?q=a%20b&x#top", f"https://site.example/?q=a%20b&x&{UTM}#top"),
        ("https://site.example/a_(b)🚀", f"https://site.example/a_(b)?{UTM}🚀"),
    ],
)
def test_tag_site_links_keeps_query_fragment_and_punctuation(text, expected):
    assert tag_text(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "https://othersite.example",
        "https://site.example.org",
        "https://other.example/?next=https://site.example",
        "hello@site.example",
        "https://[broken",
    ],
)
def test_tag_site_links_ignores_other_addresses(text):
    assert tag_text(text) == text


def test_tag_site_links_keeps_campaign_of_user():
    assert "utm_campaign=posts" not in tag_text("https://site.example/?utm_campaign=spring")


def test_tag_site_links_retags_link_of_another_post():
    copied_text = tag_text("https://site.example/a", Network.FB_PAGE, uuid4())

    assert tag_text(copied_text) == f"https://site.example/a?{UTM}"


def test_replay_of_edit_with_site_link_stores_one_tagged_revision(db):
    post = PostFactory(channel__brand__website_url="https://site.example")
    save_revision(post.id, author=None, base_revision=1, text="https://site.example")

    post = save_revision(post.id, author=None, base_revision=1, text="https://site.example")

    assert (post.revision, has_tracked_link(post.text, post.id)) == (2, True)


def test_tagged_link_does_not_name_the_product():
    assert "weekvoice" not in tag_text("https://site.example/").lower()
