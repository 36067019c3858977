from typing import NamedTuple
from uuid import UUID


class SentPush(NamedTuple):
    user_id: UUID
    kind: str
    payload: dict


class FakePushSender:
    def __init__(self):
        self.pushes = []
        self.is_available = True

    async def send(self, user_id, kind, payload):
        if not self.is_available:
            raise ConnectionError("is_available=False")
        self.pushes.append(SentPush(user_id, kind, payload))

    def list_kinds(self, user):
        return [push.kind for push in self.pushes if push.user_id == user.id]
