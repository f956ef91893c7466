"""The Wakelore server."""
