import httpx


class ApiClient(httpx.AsyncClient):
    """An HTTP client that calls the API in process, signed in as user if one is given."""

    def __init__(self, api, *, user=None, token=None):
        super().__init__(
            transport=httpx.ASGITransport(api),
            base_url=api.state.context.settings.public_url,
            headers={"Authorization": f"Bearer {token}"} if token else {},
        )
        self.user = user
        self.token = token
