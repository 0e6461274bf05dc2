from dataclasses import dataclass
from typing import Any


@dataclass
class Device:
    """An HTTP client that sends one bearer token."""

    client: Any
    token: str
    user_id: str

    def request(self, method, path, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put_record(self, kind, record):
        return self.request("PUT", f"/{kind}/{record['id']}", json=record)

    def save_record(self, kind, record):
        """Return the version that won, and fail on a refusal."""
        response = self.put_record(kind, record)
        assert response.status_code == 200, response.text
        return response.json()

    def pull_page(self, since=None):
        response = self.get("/sync", params={"since": since} if since else None)
        assert response.status_code == 200, response.text
        return response.json()

    def pull_all_pages(self, since=None):
        pages = [self.pull_page(since)]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["nextSince"]))
        return pages

    def list_versions(self, entry_id):
        return self.get(f"/entries/{entry_id}/versions").json()["items"]


def sign_in_device(client, find_code, email):
    client.post("/auth/code", json={"email": email}).raise_for_status()
    response = client.post("/auth/verify", json={"email": email, "code": find_code(email)})
    result = response.raise_for_status().json()
    return Device(client, result["token"], result["userId"])
