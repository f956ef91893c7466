"""The Socket.IO events of the import page."""

from typing import Any
from uuid import UUID

from flask_login import current_user
from flask_socketio import Namespace, disconnect, join_room

from wakelore.extensions import db
from wakelore.imports.progress import render_status
from wakelore.models import LessonImport


class ImportNamespace(Namespace):
    def on_connect(self, _auth: object = None) -> bool:
        return bool(current_user.is_authenticated)

    def on_watch(self, import_id: object = None) -> dict[str, Any] | None:
        """Subscribe to the import's "progress" events, and acknowledge with its status."""
        # The login can end while the connection stays open.
        if not current_user.is_authenticated:
            disconnect()
            return None
        try:
            key = UUID(str(import_id))
        except ValueError:
            return None
        # Joining before the read means that no update can fall between the two.
        join_room(str(key))
        lesson_import = db.session.get(LessonImport, key)
        return render_status(lesson_import) if lesson_import else None
