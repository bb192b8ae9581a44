"""Pure functions that find one kind of sensitive value each."""
