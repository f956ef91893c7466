"""The sleep sounds: validation and storage."""
