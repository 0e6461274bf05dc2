import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from kroplik.auth.tokens import TokenClaims, authenticate_token
from kroplik.core.errors import UnauthorizedError
from kroplik.core.schemas import Schema
from kroplik.dependencies import DatabaseDep, SettingsDep
from kroplik.live.listener import ChangeListener

TOKEN_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()


class TokenMessage(Schema):
    token: str


async def receive_token(websocket: WebSocket) -> str:
    message = await asyncio.wait_for(websocket.receive(), TOKEN_TIMEOUT_SECONDS)
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return TokenMessage.model_validate_json(message.get("text") or "").token


async def wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def send_changes(
    websocket: WebSocket, authenticate: Callable[[], Awaitable[TokenClaims]]
) -> None:
    """Send "changed" now and after each change, until the client leaves or its token is revoked."""
    listener: ChangeListener = websocket.app.state.change_listener
    claims = await authenticate()
    with listener.watch_account(claims.account_id) as change_event:
        disconnect_task = asyncio.create_task(wait_for_disconnect(websocket))
        disconnect_task.add_done_callback(lambda _: change_event.set())
        try:
            while not disconnect_task.done():
                await websocket.send_text("changed")
                await change_event.wait()
                change_event.clear()
                await authenticate()
        finally:
            disconnect_task.cancel()


@router.websocket("/live")
async def stream_changes(
    websocket: WebSocket, database: DatabaseDep, settings: SettingsDep
) -> None:
    await websocket.accept()
    try:
        # The token is the first message, because proxies log URLs.
        token = await receive_token(websocket)
        await send_changes(websocket, partial(authenticate_token, database, settings, token))
        return
    except WebSocketDisconnect:
        return
    except UnauthorizedError:
        close_code = UNAUTHORIZED_CLOSE_CODE
    except (TimeoutError, ValidationError):
        close_code = status.WS_1008_POLICY_VIOLATION
    except SQLAlchemyError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    # The client may have closed first.
    with suppress(WebSocketDisconnect, RuntimeError):
        await websocket.close(close_code)
