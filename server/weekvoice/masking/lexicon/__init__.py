"""What is known about a single word, regardless of its context."""
