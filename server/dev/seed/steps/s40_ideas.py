from datetime import timedelta

from django.utils import timezone

from dev.sample_article import SECTIONS, TITLE
from dev.seed.account import DemoAccount
from weekvoice.ideas.models import IdeaOrigin
from weekvoice.ideas.services import create_idea, update_idea_fields

IDEAS = [
    (
        "Why we now send the workshop agenda as three questions instead of a list of topics.",
        IdeaOrigin.VOICE,
        timedelta(hours=2),
    ),
    (
        "Die Skizzen für die Bäckerei waren besser als der fertige Entwurf. Wir haben die "
        "Handschrift wieder eingebaut.",
        IdeaOrigin.TYPED,
        timedelta(days=1),
    ),
    (
        "Jonas Albrecht from Hartmann Logistik GmbH took the €4,000 pricing workshop after we "
        "cut the proposal to one page.",
        IdeaOrigin.REMINDER,
        timedelta(days=2),
    ),
]


def seed_data(account: DemoAccount) -> None:
    now = timezone.now()
    for text, origin, age in IDEAS:
        idea = create_idea(account.membership, text, origin=origin)
        update_idea_fields(idea, created_at=now - age)
    article_text = "\n\n".join(f"## {heading}\n\n{text}" for heading, text in SECTIONS.items())
    article = create_idea(account.membership, article_text, origin=IdeaOrigin.SHARE)
    update_idea_fields(article, title=TITLE, created_at=now - timedelta(hours=5))
