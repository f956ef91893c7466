import secrets
from datetime import datetime

from flask_login import UserMixin
from sqlalchemy.orm import Mapped, mapped_column

from wakelore.models.base import Base, get_current_time


class Account(Base, UserMixin):
    """A member of staff who can use the console."""

    __tablename__ = "accounts"

    id: Mapped[int] = mapped_column(primary_key=True)
    # Lower case.
    email: Mapped[str] = mapped_column(unique=True)
    # None until the invitation is accepted.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)
    # Identifies the account in session cookies. Replacing it ends every login.
    login_token: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex())
    # The pending invitation or password reset link. A newer link replaces it.
    link_sha256: Mapped[str | None] = mapped_column(unique=True)
    link_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def get_id(self) -> str:
        return self.login_token
