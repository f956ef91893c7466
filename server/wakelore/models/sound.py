from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from wakelore.enums import SoundId
from wakelore.models.base import Base


class Sound(Base):
    """The current audio of a sleep sound. The file is in SOUND_DIRECTORY, named by sha256."""

    __tablename__ = "sounds"

    id: Mapped[SoundId] = mapped_column(primary_key=True)
    sha256: Mapped[str]
    byte_size: Mapped[int]
    duration_seconds: Mapped[float]
    published_at: Mapped[datetime]
    # An account's email address, or None for a seeded sound.
    published_by: Mapped[str | None]
