from flask import Response, abort, send_file
from flask_smorest import Blueprint

from wakelore.api.responses import REVALIDATE, send_json
from wakelore.api.schemas import SoundIdSchema, SoundListSchema
from wakelore.encoding import compress_json
from wakelore.enums import SoundId
from wakelore.extensions import db
from wakelore.models import Sound
from wakelore.sounds import storage

blueprint = Blueprint("sounds", __name__)

_WAV_CONTENT = {"schema": {"type": "string", "format": "binary"}, "content_type": "audio/wav"}


@blueprint.get("/sounds")
@blueprint.response(200, SoundListSchema)
@blueprint.alt_response(304, description="If-None-Match has the current ETag.", success=True)
def list_sounds() -> Response:
    """List the sleep sounds."""
    return send_json(compress_json(SoundListSchema().dump({"sounds": storage.list_sounds()})))


@blueprint.get("/sounds/<soundId>")
@blueprint.arguments(SoundIdSchema(), location="path")
@blueprint.response(200, **_WAV_CONTENT)
@blueprint.alt_response(206, description="The requested Range.", success=True, **_WAV_CONTENT)
@blueprint.alt_response(304, description="If-None-Match has the current ETag.", success=True)
def get_sound(path: dict[str, SoundId], **_raw_path: str) -> Response:
    """Get a sleep sound as a looping PCM WAV file. Supports Range."""
    sound = db.session.get(Sound, path["sound_id"])
    if sound is None:
        abort(404, f"No published sound has soundId={path['sound_id']}.")
    response = send_file(
        storage.get_sound_path(sound.sha256),
        mimetype="audio/wav",
        download_name=f"{sound.id}.wav",
        etag=sound.sha256,
    )
    response.headers["Cache-Control"] = REVALIDATE
    return response
