"""The Sounds pages: listen to the sleep sounds and replace one."""

from flask import Blueprint, abort, flash, redirect, render_template, url_for
from flask.typing import ResponseReturnValue
from flask_login import current_user

from wakelore.console.forms import SoundForm
from wakelore.enums import SoundId
from wakelore.extensions import db
from wakelore.models import Sound
from wakelore.sounds import storage
from wakelore.sounds.validation import InvalidSoundError

blueprint = Blueprint("sounds", __name__, url_prefix="/sounds")


@blueprint.get("")
def list_sounds() -> ResponseReturnValue:
    sounds = dict.fromkeys(SoundId) | {sound.id: sound for sound in storage.list_sounds()}
    return render_template("sounds/list.html", sounds=sounds)


@blueprint.route("/<sound_id>", methods=["GET", "POST"])
def replace_sound(sound_id: str) -> ResponseReturnValue:
    if sound_id not in list(SoundId):
        abort(404)
    form = SoundForm()
    if form.validate_on_submit():
        content = form.file.data.read()
        try:
            storage.publish_sound(SoundId(sound_id), content, published_by=current_user.email)
        except InvalidSoundError as error:
            form.file.errors = [str(error)]
        else:
            flash("The new sound is live.")
            return redirect(url_for(".list_sounds"))
    sound = db.session.get(Sound, SoundId(sound_id))
    return render_template("sounds/replace.html", sound_id=sound_id, sound=sound, form=form)
