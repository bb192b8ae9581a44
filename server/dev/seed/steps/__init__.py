"""Seed steps, run in the order of their file names. Each defines `seed_data(account)`."""
