"""The publishing pipeline: read, validate, generate questions, publish a version."""
