import pytest
import socketio

from tests.support.api import create_report, list_notifications
from tests.support.sockets import LISTENERS, SocketClient

DISCONNECT = ("disconnect", None)


async def test_match_event_reaches_both_owners_with_ids_only(
    connect_socket, first_client, second_client
):
    sockets = {client: await connect_socket(client) for client in (first_client, second_client)}

    await create_report(first_client, plate="B-AB 123")
    await create_report(second_client, plate="bab123")

    for client, socket in sockets.items():
        [notification] = await list_notifications(client)
        data = {"refId": notification["refId"], "notificationId": notification["id"]}
        assert await socket.receive_event() == ("match", data)


async def test_match_event_does_not_reach_other_users(
    connect_socket, first_client, second_client, third_client
):
    socket = await connect_socket(third_client)

    await create_report(first_client)
    await create_report(second_client)
    # Events arrive in commit order, so a leaked match would precede this disconnection.
    await third_client.post("/auth/sign-out")

    assert await socket.receive_event() == DISCONNECT


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/reports/{id}", {"vehicleType": "van"}),
        ("DELETE", "/reports/{id}", None),
        ("DELETE", "/users/me", None),
    ],
)
async def test_removed_match_sends_an_event_without_a_notification(
    connect_socket, first_client, second_client, method, path, body
):
    socket = await connect_socket(first_client)
    await create_report(first_client)
    report = await create_report(second_client)
    _, data = await socket.receive_event()

    await second_client.request(method, path.format(id=report["id"]), json=body)

    assert await socket.receive_event() == ("match", data | {"notificationId": None})


@pytest.mark.parametrize("token", [None, "", "not-a-token", 42])
async def test_socket_without_a_valid_token_is_refused(server_url, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await SocketClient().connect(server_url, token)


async def test_socket_with_a_revoked_token_is_refused(connect_socket, first_client):
    await first_client.post("/auth/sign-out")

    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket(first_client)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/users/me")])
async def test_revocation_disconnects_the_socket(connect_socket, first_client, method, path):
    socket = await connect_socket(first_client)

    await first_client.request(method, path)

    assert await socket.receive_event() == DISCONNECT


async def test_sign_out_others_disconnects_only_other_devices(
    connect_socket, sign_in, first_client, second_client
):
    own_socket = await connect_socket(first_client)
    other_socket = await connect_socket(await sign_in("first@example.org"))

    await first_client.post("/auth/sign-out-others")
    await create_report(first_client)
    await create_report(second_client)

    assert await other_socket.receive_event() == DISCONNECT
    assert (await own_socket.receive_event())[0] == "match"


async def test_ban_in_the_console_disconnects_the_socket(connect_socket, first_client, execute_sql):
    socket = await connect_socket(first_client)

    await execute_sql("UPDATE users SET banned_at = now()")

    assert await socket.receive_event() == DISCONNECT


async def test_events_resume_after_a_resync_when_listen_was_dropped(
    connect_socket, first_client, second_client, execute_sql
):
    socket = await connect_socket(first_client)
    await create_report(first_client)
    await create_report(second_client)
    await socket.receive_event()

    await execute_sql(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}")
    await socket.wait_for_resync()
    await create_report(second_client)

    assert (await socket.receive_event())[0] == "match"


async def test_revocation_while_listen_is_down_still_disconnects(
    connect_socket, first_client, execute_sql
):
    socket = await connect_socket(first_client)

    await execute_sql(f"SELECT pg_terminate_backend(pid) FROM {LISTENERS}")
    await first_client.post("/auth/sign-out")

    assert await socket.receive_event() == DISCONNECT
