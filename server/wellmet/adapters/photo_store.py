"""Storage of encoded photos."""

import asyncio
from pathlib import Path
from typing import Protocol


class PhotoStore(Protocol):
    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes | None:
        """Return the content stored under key, or None if there is none."""

    async def delete_file(self, key: str) -> None:
        """Delete the content stored under key, if there is any."""


class FilePhotoStore:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(parents=True, exist_ok=True)
        self._directory = directory

    async def write_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread((self._directory / key).write_bytes, content)

    async def read_file(self, key: str) -> bytes | None:
        try:
            return await asyncio.to_thread((self._directory / key).read_bytes)
        except FileNotFoundError:
            return None

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread((self._directory / key).unlink, missing_ok=True)
