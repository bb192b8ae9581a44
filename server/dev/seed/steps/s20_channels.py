from dev.seed.account import DemoAccount
from dev.seed.channels import connect_to_standin
from weekvoice.brands.models import Network
from weekvoice.brands.selectors import list_channels


def seed_data(account: DemoAccount) -> None:
    """TikTok stays disconnected, to show a planned channel."""
    for channel in list_channels(account.membership).exclude(network=Network.TIKTOK):
        connect_to_standin(channel)
