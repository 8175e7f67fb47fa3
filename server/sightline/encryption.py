"""Encryption at rest and keyed hashes, both derived from DATA_ENCRYPTION_KEY."""

import hmac
import os
from typing import ClassVar

from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.kdf.hkdf import HKDF
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

NONCE_SIZE = 12


def derive_key(secret: str, *, purpose: str) -> bytes:
    return HKDF(SHA256(), length=32, salt=None, info=purpose.encode()).derive(secret.encode())


def compute_keyed_hash(value: str, *, secret: str, purpose: str) -> bytes:
    return hmac.digest(derive_key(secret, purpose=purpose), value.encode(), "sha256")


class EncryptedText(TypeDecorator[str]):
    """Text stored as a random nonce followed by its AES-256-GCM ciphertext."""

    impl = LargeBinary
    cache_ok = True

    # Column types are created at import time, so the key is set later, once per process.
    _cipher: ClassVar[AESGCM]

    @classmethod
    def set_secret(cls, secret: str) -> None:
        cls._cipher = AESGCM(derive_key(secret, purpose="column encryption"))

    def process_bind_param(self, value: str | None, _dialect: Dialect) -> bytes | None:
        if value is None:
            return None
        nonce = os.urandom(NONCE_SIZE)
        return nonce + self._cipher.encrypt(nonce, value.encode(), None)

    def process_result_value(self, value: bytes | None, _dialect: Dialect) -> str | None:
        if value is None:
            return None
        return self._cipher.decrypt(value[:NONCE_SIZE], value[NONCE_SIZE:], None).decode()
