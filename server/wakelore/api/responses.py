"""Conditional, compressed JSON responses."""

import gzip
from http import HTTPStatus

from flask import Response, request

from wakelore.encoding import CompressedJson

REVALIDATE = "public, no-cache"
IMMUTABLE = "public, max-age=31536000, immutable"


def send_json(document: CompressedJson, cache_control: str = REVALIDATE) -> Response:
    # The ETag is weak because the gzip and identity representations share it.
    headers = {
        "ETag": f'W/"{document.sha256}"',
        "Cache-Control": cache_control,
        "Vary": "Accept-Encoding",
    }
    if request.if_none_match.contains_weak(document.sha256):
        return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    if request.accept_encodings["gzip"]:
        body = document.gzipped_body
        headers["Content-Encoding"] = "gzip"
    else:
        body = gzip.decompress(document.gzipped_body)
    return Response(body, headers=headers, content_type="application/json")
