import html
import io
import re
from typing import Any

from flask import Flask
from werkzeug.test import TestResponse

from dev.login import EMAIL, PASSWORD


def extract_text(response: TestResponse) -> str:
    return " ".join(html.unescape(re.sub(r"<[^>]+>", " ", response.text)).split())


def extract_field_value(response: TestResponse, name: str) -> str:
    return str(re.findall(rf'name="{name}"[^>]* value="([^"]*)"', response.text)[0])


class ConsoleClient:
    """One browser: it keeps cookies, follows redirects and submits forms with a CSRF token."""

    def __init__(self, app: Flask) -> None:
        self.http = app.test_client()

    def get(self, path: str) -> TestResponse:
        return self.http.get(path, follow_redirects=True)

    def post(self, path: str, **fields: Any) -> TestResponse:
        csrf_token = extract_field_value(self.get("/console/sign-in"), "csrf_token")
        return self.http.post(
            path, data={"csrf_token": csrf_token, **fields}, follow_redirects=True
        )

    def sign_in(self, email: str = EMAIL, password: str = PASSWORD) -> TestResponse:
        return self.post("/console/sign-in", email=email, password=password)

    def is_signed_in(self) -> bool:
        return self.http.get("/console/").status_code == 200

    def upload_lessons(
        self, content: bytes, file_name: str = "lessons.csv", language: str = "en"
    ) -> TestResponse:
        file = (io.BytesIO(content), file_name)
        return self.post("/console/topics/spanish", explain_lang=language, file=file)

    def publish_preview(self, preview: TestResponse) -> TestResponse:
        sha256 = extract_field_value(preview, "previewed_sha256")
        return self.post(f"{preview.request.path}/publish", previewed_sha256=sha256)

    def count_versions(self) -> int:
        return len(self.get("/packs/spanish/versions").get_json()["versions"])
