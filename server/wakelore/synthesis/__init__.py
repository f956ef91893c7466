"""Seeded generators of the ring sounds and the sleep sounds."""
