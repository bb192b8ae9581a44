from cryptography.fernet import Fernet
from django.core.management import call_command
from django.db.models import TextField
from django.db.models.functions import Cast

from weekvoice.connections.models import Credential


def test_encrypted_field_stores_no_plain_text(workspace):
    Credential.objects.create(workspace=workspace, access_token="secret-token")

    stored_value = Credential.objects.values_list(Cast("access_token", TextField()), flat=True)[0]

    assert "secret-token" not in stored_value


def test_rotate_encryption_keys_makes_the_old_key_unnecessary(workspace, settings):
    Credential.objects.create(workspace=workspace, access_token="secret-token")
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("rotate_encryption_keys")

    settings.FIELD_ENCRYPTION_KEYS = [new_key]
    assert Credential.objects.get().access_token == "secret-token"
