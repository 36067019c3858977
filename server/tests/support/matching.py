"""Requests that the matching and chat tests share."""


async def list_candidate_names(client, event):
    response = await client.get(f"/events/{event.id}/candidates")
    return [candidate["firstName"] for candidate in response.json()["items"]]


async def get_picks(client, event):
    return (await client.get(f"/events/{event.id}/picks")).json()


async def submit_picks(client, event, *users):
    body = {"userIds": [str(user.id) for user in users]}
    return await client.put(f"/events/{event.id}/picks", json=body)


async def set_opt_out(client, event, *, is_opted_out=True):
    return await client.put(f"/events/{event.id}/picks/opt-out", json={"isOptedOut": is_opted_out})


async def close_round(staff_client, event):
    return await staff_client.post(f"/staff/events/{event.id}/close-round")


async def list_matches(client):
    return (await client.get("/matches")).json()["items"]


async def send_message(socket, match, text="Hello", **fields):
    return await socket.call("message", {"matchId": str(match.id), "text": text, **fields})


async def list_messages(client, match):
    return (await client.get(f"/matches/{match.id}/messages")).json()["items"]


async def set_read_position(client, match, sequence):
    return await client.put(f"/matches/{match.id}/read-position", json={"sequence": sequence})
