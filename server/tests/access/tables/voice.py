from functools import partial

from django.core.files.uploadedfile import SimpleUploadedFile

from tests.access.rules import MEMBERS, Call, Rule

VOICE_PATH = "/brands/{brand_id}/voice"


def create_sample(scenario):
    return scenario.brand.voice_samples.create(text="Say the number, then wait.", origin="paste")


def build_brand_call(scenario, **options):
    create_sample(scenario)
    return Call(path={"brand_id": scenario.brand.id}, **options)


def build_sample_call(scenario):
    return Call(path={"brand_id": scenario.brand.id, "sample_id": create_sample(scenario).id})


def build_export_call(scenario):
    file = SimpleUploadedFile("Shares.csv", b"ShareCommentary\nOne page is enough.")
    return build_brand_call(scenario, body={"file": file}, format="multipart")


RULES = [
    Rule(f"GET {VOICE_PATH}", MEMBERS, build_brand_call),
    Rule(f"PATCH {VOICE_PATH}", MEMBERS, partial(build_brand_call, body={"styleNotes": "Dry."})),
    Rule(f"DELETE {VOICE_PATH}/edits", MEMBERS, build_brand_call),
    Rule(f"GET {VOICE_PATH}/samples", MEMBERS, build_brand_call),
    Rule(
        f"POST {VOICE_PATH}/samples",
        MEMBERS,
        partial(build_brand_call, body={"text": "One page is enough."}),
    ),
    Rule(f"DELETE {VOICE_PATH}/samples", MEMBERS, build_brand_call),
    Rule(f"DELETE {VOICE_PATH}/samples/{{sample_id}}", MEMBERS, build_sample_call),
    Rule(f"POST {VOICE_PATH}/linkedin-export", MEMBERS, build_export_call),
]
