"""Derives the lexicon files from installed packages.

It runs as a process of its own, because those packages take over 100 MB once imported.
"""
