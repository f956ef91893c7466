import io

from werkzeug.test import TestResponse

from tests.builders import build_noise, encode_wav
from tests.console.console_client import ConsoleClient, extract_text

CONTENT = encode_wav(build_noise())


def upload_rain(editor: ConsoleClient, content: bytes) -> TestResponse:
    return editor.post("/console/sounds/rain", file=(io.BytesIO(content), "rain.wav"))


def test_published_sound_has_a_player(editor: ConsoleClient) -> None:
    assert 'src="/sounds/rain"' in upload_rain(editor, CONTENT).text


def test_replacement_is_served(editor: ConsoleClient) -> None:
    replacement = encode_wav(build_noise(seed=1))
    upload_rain(editor, CONTENT)
    upload_rain(editor, replacement)
    assert editor.get("/sounds/rain").data == replacement


def test_invalid_replacement_shows_the_cause(editor: ConsoleClient) -> None:
    response = upload_rain(editor, encode_wav(build_noise(seconds=5)))
    assert "lasts 5.00 seconds" in extract_text(response)


def test_invalid_replacement_keeps_the_current_sound(editor: ConsoleClient) -> None:
    upload_rain(editor, CONTENT)
    upload_rain(editor, encode_wav(build_noise(seconds=5)))
    assert editor.get("/sounds/rain").data == CONTENT


def test_unknown_sound_gives_404(editor: ConsoleClient) -> None:
    assert editor.get("/console/sounds/thunder").status_code == 404
