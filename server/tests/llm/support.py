import json

COMPLETIONS_PATH = "/chat/completions"
OPENING_LINES = ["One page is enough.", "What would you cut?", "The room went quiet."]


def build_reply(content, finish_reason="stop", refusal=None):
    message = {"role": "assistant", "content": content, "refusal": refusal}
    return {"choices": [{"index": 0, "message": message, "finish_reason": finish_reason}]}


def build_draft_json(**fields):
    return json.dumps({"topic": "Focus", "opening_lines": OPENING_LINES, "body": "Body.", **fields})
