"""Settings of the language model that every environment shares."""

from config.env import env

LLM_CONCURRENCY: int = env.int("LLM_CONCURRENCY", default=16)
