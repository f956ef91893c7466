"""Lesson imports: an uploaded file is checked by a worker, previewed, then published."""
