"""One module per prompt, named like the prompt. Each defines `compose_reply(data) -> dict`."""
