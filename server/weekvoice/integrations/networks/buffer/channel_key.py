from typing import NamedTuple, Self


class ChannelKey(NamedTuple):
    """The parts of a Buffer channel's `external_id`. `service` is the network behind it."""

    service: str
    organization_id: str
    channel_id: str

    @classmethod
    def from_external_id(cls, external_id: str) -> Self:
        return cls(*external_id.split(":"))

    @property
    def external_id(self) -> str:
        return ":".join(self)
