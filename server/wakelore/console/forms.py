"""The console's forms and their input rules."""

from flask_wtf import FlaskForm
from flask_wtf.file import FileAllowed, FileField, FileRequired, FileSize
from wtforms import EmailField, HiddenField, PasswordField, SelectChoice, SelectField, StringField
from wtforms.validators import (
    Email,
    EqualTo,
    InputRequired,
    Length,
    Optional,
    Regexp,
    ValidationError,
)

from wakelore.accounts.credentials import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, normalize_email
from wakelore.enums import FIELDS_WITH_SUBJECT_LANG, TopicField
from wakelore.extensions import lesson_uploads
from wakelore.imports.workflow import MAX_LESSON_FILE_BYTE_SIZE
from wakelore.languages import LESSON_LANGUAGES, SUBJECT_LANGUAGES
from wakelore.publishing.lesson import MAX_SLUG_LENGTH, MAX_TITLE_LENGTH, SLUG_PATTERN
from wakelore.sounds.validation import MAX_SOUND_BYTE_SIZE


def _strip_text(value: str | None) -> str:
    return (value or "").strip()


def _create_file_field(label: str, extensions: list[str], max_byte_size: int) -> FileField:
    size_message = f"The file is larger than {max_byte_size // 1_000_000} MB."
    suffixes = [f".{extension}" for extension in extensions]
    return FileField(
        label,
        [
            FileRequired("Choose a file."),
            FileAllowed(extensions, f"Choose a file whose name ends in {' or '.join(suffixes)}."),
            FileSize(max_byte_size, message=size_message),
        ],
        # forms.js applies the same limit before the upload starts.
        render_kw={
            "accept": ",".join(suffixes),
            "data-max-byte-size": max_byte_size,
            "data-size-message": size_message,
        },
    )


class EmailForm(FlaskForm):
    email = EmailField(
        "Email",
        [InputRequired(), Email("Enter an address such as name@example.com.")],
        filters=[normalize_email],
    )


class SignInForm(EmailForm):
    password = PasswordField("Password", [InputRequired(), Length(max=MAX_PASSWORD_LENGTH)])


class PasswordForm(FlaskForm):
    password = PasswordField(
        "New password",
        [
            InputRequired(),
            Length(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, "Use %(min)d to %(max)d characters."),
        ],
        description=f"At least {MIN_PASSWORD_LENGTH} characters.",
    )
    confirmation = PasswordField(
        "Repeat the password", [InputRequired(), EqualTo("password", "The passwords differ.")]
    )


class TitlesForm(FlaskForm):
    """Has one field, title_<code>, for each lesson language."""

    def get_title_fields(self) -> dict[str, StringField]:
        return {code: self[f"title_{code}"] for code in LESSON_LANGUAGES}

    def get_titles(self) -> dict[str, str]:
        return {code: field.data for code, field in self.get_title_fields().items() if field.data}

    def check_titles(self, *, required: list[str], forbidden: str | None) -> bool:
        """Add an error to each title that is missing or not allowed. Call after validate."""
        titles = self.get_titles()
        errors = {
            code: "Enter a title in this language." for code in required if code not in titles
        }
        if forbidden in titles:
            errors[forbidden] = "Leave this empty: a language is not taught in itself."
        if not titles and not errors:
            errors[next(iter(LESSON_LANGUAGES))] = "Enter a title in at least one language."
        for code, message in errors.items():
            self.get_title_fields()[code].errors = [message]
        return not errors


for _code, _language in LESSON_LANGUAGES.items():
    _validators = [
        Optional(),
        Length(max=MAX_TITLE_LENGTH),
        Regexp(r"^[^\x00-\x1f]*$", message="Remove the control characters."),
    ]
    _field = StringField(f"Title in {_language.name}", _validators, filters=[_strip_text])
    setattr(TitlesForm, f"title_{_code}", _field)


class EditTitlesForm(TitlesForm):
    # The digest of the titles that the page was rendered with.
    loaded_sha256 = HiddenField()


class TopicForm(TitlesForm):
    topic_id = StringField(
        "Id",
        [
            InputRequired(),
            Length(max=MAX_SLUG_LENGTH),
            Regexp(f"^{SLUG_PATTERN}$", message="Use lower-case letters, digits and hyphens."),
        ],
        filters=[_strip_text],
        description="For example world-history. It cannot be changed later.",
    )
    field = SelectField(
        "Field", choices=[SelectChoice(item.value, item.capitalize()) for item in TopicField]
    )
    subject_lang = SelectField(
        "Language of the terms",
        choices=[
            SelectChoice("", "The same as the lessons"),
            *(SelectChoice(code, language.name) for code, language in SUBJECT_LANGUAGES.items()),
        ],
        description="For a language topic, the language it teaches. For code, English.",
    )

    def validate_subject_lang(self, subject_lang: SelectField) -> None:
        if self.field.data in FIELDS_WITH_SUBJECT_LANG and not subject_lang.data:
            raise ValidationError("Choose the language that the terms are in.")


class ImportForm(FlaskForm):
    explain_lang = SelectField("Lesson language")
    file = _create_file_field(
        "Lesson file", list(lesson_uploads.extensions), MAX_LESSON_FILE_BYTE_SIZE
    )


class SoundForm(FlaskForm):
    file = _create_file_field("Replacement", ["wav"], MAX_SOUND_BYTE_SIZE)
