"""Drives the real API in-process, with a clock that can be set to the past."""

import re
from datetime import timedelta
from email.message import EmailMessage
from typing import Any

import httpx

from sightline.application import create_app
from sightline.clock import get_system_time
from sightline.settings import Settings
from sightline_dev.seed.incidents import Incident
from sightline_dev.seed.scenes import Scene, render_scene

FILING_DELAY = timedelta(minutes=9)


class SeedClient:
    """Each method takes the acting user's address, and `age`: how long ago they acted."""

    def __init__(self, settings: Settings) -> None:
        self._start_time = self._now = get_system_time()
        self._latest_code = ""
        self._tokens: dict[str, str] = {}
        self.app = create_app(settings, mailer=self, clock=lambda: self._now)
        self._http = httpx.AsyncClient(
            transport=httpx.ASGITransport(self.app), base_url=settings.public_url
        )

    async def send_message(self, message: EmailMessage) -> None:
        self._latest_code = re.findall(r"\d{6}", message["Subject"])[0]

    async def post(self, email: str, path: str, *, age: timedelta, **body: object) -> Any:
        return await self._post_as_user(email, path, age=age, json=body or None)

    async def file_report(self, email: str, incident: Incident) -> str:
        """Create the report with its photos and return its id."""
        age = incident.age - FILING_DELAY
        report = await self.post(
            email,
            "/reports",
            age=age,
            occurredAt=(self._start_time - incident.age).astimezone().isoformat(timespec="seconds"),
            lat=incident.position.lat,
            lng=incident.position.lng,
            description=incident.description,
            vehicleType=incident.vehicle_type,
            vehicleColour=incident.colour,
            plate=incident.plate,
            seekWitnesses=incident.seek_witnesses,
            shareDescriptionWithMatches=incident.share_description,
        )
        for scene in incident.scenes:
            await self.upload_scene(email, f"/reports/{report['id']}/photos", scene, age=age)
        return str(report["id"])

    async def upload_scene(self, email: str, path: str, scene: Scene, *, age: timedelta) -> None:
        await self._post_as_user(email, path, age=age, files={"file": render_scene(scene)})

    async def get_latest_match_id(self, email: str, report_id: str) -> str:
        headers = await self._get_headers(email)
        page = await self._send_request("GET", f"/reports/{report_id}/matches", headers=headers)
        return str(page["items"][0]["id"])

    async def _post_as_user(self, email: str, path: str, *, age: timedelta, **options: Any) -> Any:
        self._now = self._start_time - age
        headers = await self._get_headers(email)
        return await self._send_request("POST", path, headers=headers, **options)

    async def _get_headers(self, email: str) -> dict[str, str]:
        if email not in self._tokens:
            await self._send_request("POST", "/auth/code", json={"email": email})
            body = {"email": email, "code": self._latest_code}
            result = await self._send_request("POST", "/auth/verify", json=body)
            self._tokens[email] = result["token"]
        return {"Authorization": f"Bearer {self._tokens[email]}"}

    async def _send_request(self, method: str, path: str, **options: Any) -> Any:
        response = await self._http.request(method, path, **options)
        if response.is_error:
            raise RuntimeError(f"Seeding failed at {method} {path}: {response.text}")
        return response.json() if response.content else None
