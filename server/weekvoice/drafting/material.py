"""What one draft is about: an idea, a source event or one of the brand's topics."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.utils.text import Truncator

from weekvoice.brands.models import Brand
from weekvoice.core.time_zones import get_local_date
from weekvoice.ideas.models import Idea, IdeaOrigin, LinkStatus
from weekvoice.posts.models import MaterialKind
from weekvoice.sources.models import SourceEvent

MAX_MATERIAL_LENGTH = 12_000
MAX_LABEL_LENGTH = 120


@dataclass(frozen=True, kw_only=True)
class Material:
    """The post ends with `citation`, which code appends so that the model cannot alter it."""

    kind: MaterialKind
    text: str
    title: str = ""
    event_date: date | None = None
    url: str = ""
    idea_id: UUID | None = None
    event_id: UUID | None = None

    @property
    def citation(self) -> str:
        return f"\n\n{self.url}" if self.url else ""

    @property
    def excerpt(self) -> str:
        """The part that is sent. It ends with a sentence, as half a name could escape masking."""
        if len(self.text) <= MAX_MATERIAL_LENGTH:
            return self.text
        prefix = self.text[:MAX_MATERIAL_LENGTH]
        return prefix.rpartition(". ")[0] or prefix.rpartition("\n")[0] or prefix.rpartition(" ")[0]


def build_material_label(text: str) -> str:
    return Truncator(" ".join(text[:MAX_MATERIAL_LENGTH].split())).chars(MAX_LABEL_LENGTH)


def get_idea_kind(idea: Idea) -> MaterialKind:
    if idea.link_status == LinkStatus.READ:
        return MaterialKind.ARTICLE
    return MaterialKind.VOICE_NOTE if idea.origin == IdeaOrigin.VOICE else MaterialKind.IDEA


def build_idea_material(idea: Idea, brand: Brand) -> Material:
    return Material(
        kind=get_idea_kind(idea),
        text=idea.text.replace(idea.url, idea.title, 1).strip() if idea.url else idea.text,
        title=idea.title,
        url=idea.url,
        event_date=get_local_date(idea.created_at, brand.timezone),
        idea_id=idea.id,
    )


def build_event_material(event: SourceEvent, brand: Brand) -> Material:
    kind = MaterialKind(event.kind)
    return Material(
        kind=kind,
        text=event.title,
        event_date=get_local_date(event.date, brand.timezone),
        url=event.url if kind == MaterialKind.NEWS else "",
        event_id=event.id,
    )
