"""What every drafting prompt knows about the brand and the channel."""

from dataclasses import dataclass
from datetime import date

from weekvoice.brands.limits import get_channel_limits
from weekvoice.brands.models import Brand, Channel, FormOfAddress, Network
from weekvoice.core.models import Language
from weekvoice.drafting.checks import DraftRules
from weekvoice.llm.gateway import CityName
from weekvoice.llm.prompts import PromptOption
from weekvoice.locations.timeline import find_caption_stay
from weekvoice.voice.context import VoiceContext, load_voice_context


@dataclass(frozen=True)
class DraftContext:
    """`options` serve `prompts/style.txt`. `data` starts with what a brand's requests share."""

    channel: Channel
    options: dict[str, PromptOption]
    data: dict[str, object]
    rules: DraftRules


def build_stay_data(brand: Brand, local_date: date) -> dict[str, object]:
    if not (stay := find_caption_stay(brand, local_date)):
        return {}
    city = CityName(stay.city.get_name(brand.language))
    return {"stay": {"city": city, "start_date": stay.start_date, "end_date": stay.end_date}}


def build_draft_context(
    channel: Channel, local_date: date, subject_text: str, voice: VoiceContext | None = None
) -> DraftContext:
    """`subject_text` selects the most relevant past posts. `voice` is loaded unless it is given."""
    brand = channel.brand
    limits = get_channel_limits(channel)
    voice = voice or load_voice_context(brand)
    return DraftContext(
        channel=channel,
        options={
            "language": Language(brand.language),
            "form_of_address": FormOfAddress(brand.form_of_address),
            "network": Network(channel.network),
            "max_length": limits.max_text_length,
            "fold_length": limits.fold_length,
        },
        data={
            "brand": {
                "name": brand.name,
                "language": Language(brand.language),
                "form_of_address": FormOfAddress(brand.form_of_address),
                "audience": brand.audience,
                "topics": brand.topics,
            },
            "voice": {
                **voice.stable_data,
                "related_posts": voice.select_related_posts(subject_text, channel.network),
            },
            "network": Network(channel.network),
            "publication_date": local_date,
            **build_stay_data(brand, local_date),
        },
        rules=DraftRules(max_length=limits.max_text_length, banned_words=voice.banned_words),
    )
