"""The byte representation of JSON documents."""

import gzip
import hashlib
import json
from dataclasses import dataclass


@dataclass(frozen=True)
class CompressedJson:
    gzipped_body: bytes
    # Of the uncompressed body.
    sha256: str


def compute_sha256(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def encode_json(document: object) -> bytes:
    return json.dumps(document, ensure_ascii=False, separators=(",", ":")).encode()


def compress_json(document: object) -> CompressedJson:
    body = encode_json(document)
    return CompressedJson(gzip.compress(body, compresslevel=6, mtime=0), compute_sha256(body))
