"""Phrases and helpers from which the composers of the model stand-in build their texts."""
