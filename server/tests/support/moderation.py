"""Requests that the moderation and privacy tests share."""


async def report_match(client, match, **fields):
    reported_id = match.user_b_id if match.user_a_id == client.user.id else match.user_a_id
    body = {"reportedId": str(reported_id), "matchId": str(match.id), "reason": "harassment"}
    return await client.post("/reports", json=body | fields)


async def report_attendee(client, user, event):
    body = {"reportedId": str(user.id), "eventId": str(event.id), "reason": "fake"}
    return await client.post("/reports", json=body)


async def resolve_report(staff_client, report, resolution, **fields):
    body = {"resolution": resolution, **fields}
    return await staff_client.post(f"/staff/reports/{report.id}/resolve", json=body)


async def fetch_json(client, path, **params):
    return (await client.get(path, params=params or None)).raise_for_status().json()


async def fetch_items(client, path, **params):
    return (await fetch_json(client, path, **params))["items"]


async def fetch_all_pages(client, path, **params):
    page = await fetch_json(client, path, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await fetch_json(client, path, **params, cursor=page["nextCursor"])
        items += page["items"]
    return items


async def list_audit_actions(staff_client, user):
    entries = await fetch_items(staff_client, f"/staff/users/{user.id}/audit-entries")
    return [entry["action"] for entry in entries]


async def create_export_url(client):
    return (await client.post("/me/export")).raise_for_status().json()["url"]


async def fetch_export(client):
    return await fetch_json(client, await create_export_url(client))


def get_last_code(mailer):
    subjects = [message["Subject"] for message in mailer.messages]
    return [subject[:6] for subject in subjects if subject[:6].isdigit()][-1]


async def sign_in(anonymous_client, mailer, email):
    """Request a code for email and return the response to verifying it."""
    await anonymous_client.post("/auth/request", json={"email": email})
    code = get_last_code(mailer)
    return await anonymous_client.post("/auth/verify", json={"email": email, "code": code})
