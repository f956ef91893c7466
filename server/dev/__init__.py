"""Development tooling. Production imports nothing from this package."""
