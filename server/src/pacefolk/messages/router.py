from contextlib import suppress
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, WebSocket, WebSocketDisconnect
from fastapi.responses import JSONResponse

from pacefolk.accounts.dependencies import Viewer, get_viewer
from pacefolk.core.database import AppSessionFactory, DatabaseSession
from pacefolk.core.dependencies import AppSettings
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import build_error_response
from pacefolk.core.pagination import Pagination
from pacefolk.messages import conversations
from pacefolk.messages.schemas import (
    ConversationPage,
    MessagePage,
    ReadMarkerInput,
    SocketFrames,
    UnreadMessageCount,
)
from pacefolk.messages.socket import ChatSocket

router = APIRouter()


@router.get("/conversations", tags=["conversations"])
async def list_conversations(
    session: DatabaseSession, viewer: Viewer, page: Pagination
) -> ConversationPage:
    return await conversations.list_conversations(session, viewer, page)


@router.get("/conversations/unread-count", tags=["conversations"])
async def count_unread_messages(session: DatabaseSession, viewer: Viewer) -> UnreadMessageCount:
    return UnreadMessageCount(count=await conversations.count_unread_messages(session, viewer))


@router.get("/conversations/{user_id}/messages", tags=["messages"])
async def list_messages(
    session: DatabaseSession, viewer: Viewer, page: Pagination, user_id: UUID
) -> MessagePage:
    """List the messages between the viewer and user_id, newest first."""
    return await conversations.list_messages(session, viewer, user_id, page)


@router.put("/conversations/{user_id}/read-marker", status_code=204, tags=["conversations"])
async def mark_messages_read(
    session: DatabaseSession, viewer: Viewer, user_id: UUID, body: ReadMarkerInput
) -> None:
    await conversations.mark_messages_read(session, viewer, user_id, body.message_id)


# OpenAPI cannot describe a WebSocket. This operation puts the frames' schemas in the file.
@router.get(
    "/socket", tags=["messages"], response_model=SocketFrames, dependencies=[Depends(get_viewer)]
)
async def describe_socket() -> JSONResponse:
    """Open a WebSocket here with the subprotocols `pacefolk.v1` and the session token, in order.

    The response schema lists the frames of each side. A request without an upgrade gets 426.
    """
    return build_error_response(
        HTTPStatus.UPGRADE_REQUIRED, ErrorCode.INVALID_REQUEST, "/socket requires a WebSocket"
    )


@router.websocket("/socket")
async def serve_socket(
    websocket: WebSocket, session_factory: AppSessionFactory, settings: AppSettings
) -> None:
    with suppress(WebSocketDisconnect):
        await ChatSocket(websocket, session_factory, settings).serve(websocket.app.state.event_hub)
