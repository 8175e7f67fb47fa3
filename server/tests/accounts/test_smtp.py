import asyncio
import email
import email.policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult
from pydantic import AnyUrl

from sightline.mail import SmtpMailer
from tests.support.api import get_error
from tests.support.fakes import extract_code
from tests.support.tls import create_server_context

BODY = {"email": "rider@example.org"}


class LocalSmtpServer:
    def __init__(self):
        self.envelopes = []
        self.credentials = None
        self.reply = "250 OK"

    async def start(self, *, tls_context=None, starttls_context=None):
        self.listener = await asyncio.get_running_loop().create_server(
            lambda: SMTP(
                self,
                hostname="localhost",
                authenticator=self.authenticate,
                auth_require_tls=False,
                tls_context=starttls_context,
                require_starttls=starttls_context is not None,
            ),
            "127.0.0.1",
            ssl=tls_context,
        )
        self.address = f"127.0.0.1:{self.listener.sockets[0].getsockname()[1]}"

    def authenticate(self, _server, _session, _envelope, _mechanism, credentials):
        self.credentials = tuple(credentials)
        return AuthResult(success=True)

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802 (aiosmtpd's hook name)
        self.envelopes.append(envelope)
        return self.reply

    def get_first_code(self):
        content = self.envelopes[0].content
        return extract_code(email.message_from_bytes(content, policy=email.policy.default))


@pytest.fixture
def use_smtp_url(mailer, monkeypatch):
    return lambda url: monkeypatch.setattr(
        mailer, "send_message", SmtpMailer(AnyUrl(url)).send_message
    )


@pytest.fixture
async def smtp_server(use_smtp_url):
    server = LocalSmtpServer()
    await server.start()
    use_smtp_url(f"smtp://{server.address}")
    yield server
    server.listener.close()


@pytest.fixture(
    params=[("smtps", "tls_context"), ("smtp", "starttls_context")], ids=["TLS", "STARTTLS"]
)
async def tls_smtp_server(request, use_smtp_url, tmp_path):
    scheme, context_parameter = request.param
    server = LocalSmtpServer()
    await server.start(**{context_parameter: create_server_context(tmp_path / "server.pem")})
    use_smtp_url(f"{scheme}://{server.address}")
    yield server
    server.listener.close()


async def test_code_delivered_by_smtp_signs_in(anonymous_client, smtp_server):
    await anonymous_client.post("/auth/code", json=BODY)

    code = smtp_server.get_first_code()
    response = await anonymous_client.post("/auth/verify", json={**BODY, "code": code})

    assert response.status_code == 200


async def test_envelope_has_the_sender_and_the_normalized_recipient(anonymous_client, smtp_server):
    await anonymous_client.post("/auth/code", json={"email": " Rider@Example.ORG"})

    [envelope] = smtp_server.envelopes
    assert envelope.mail_from == "no-reply@sightline.example"
    assert envelope.rcpt_tos == ["rider@example.org"]


async def test_url_credentials_are_percent_decoded(anonymous_client, smtp_server, use_smtp_url):
    use_smtp_url(f"smtp://mailer%40example.org:p%2Fss@{smtp_server.address}")

    await anonymous_client.post("/auth/code", json=BODY)

    assert smtp_server.credentials == (b"mailer@example.org", b"p/ss")


async def test_code_is_delivered_over_tls(anonymous_client, tls_smtp_server, monkeypatch, tmp_path):
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "server.pem"))

    await anonymous_client.post("/auth/code", json=BODY)

    assert len(tls_smtp_server.envelopes) == 1


async def test_untrusted_certificate_receives_no_code(anonymous_client, tls_smtp_server):
    response = await anonymous_client.post("/auth/code", json=BODY)

    assert (response.status_code, tls_smtp_server.envelopes) == (503, [])


async def test_smtps_never_sends_without_tls(anonymous_client, smtp_server, use_smtp_url):
    use_smtp_url(f"smtps://{smtp_server.address}")

    await anonymous_client.post("/auth/code", json=BODY)

    assert smtp_server.envelopes == []


async def test_unreachable_smtp_server_gives_503(anonymous_client, smtp_server):
    smtp_server.listener.close()

    response = await anonymous_client.post("/auth/code", json=BODY)

    assert get_error(response) == (503, "mail_unavailable")


async def test_failed_delivery_keeps_the_previous_code_valid(anonymous_client, smtp_server):
    await anonymous_client.post("/auth/code", json=BODY)
    smtp_server.reply = "451 Try again later"
    await anonymous_client.post("/auth/code", json=BODY)

    code = smtp_server.get_first_code()
    response = await anonymous_client.post("/auth/verify", json={**BODY, "code": code})

    assert response.status_code == 200


async def test_failed_deliveries_do_not_count_for_the_address(anonymous_client, smtp_server):
    smtp_server.reply = "451 Try again later"
    for _ in range(5):
        await anonymous_client.post("/auth/code", json=BODY)
    smtp_server.reply = "250 OK"

    response = await anonymous_client.post("/auth/code", json=BODY)

    assert response.status_code == 204


async def test_failed_delivery_is_logged_without_the_address(anonymous_client, smtp_server, caplog):
    smtp_server.reply = "550 No mailbox for rider@example.org"

    await anonymous_client.post("/auth/code", json=BODY)

    assert "SMTP delivery failed" in caplog.text
    assert "rider@" not in caplog.text
