"""The app's one WebSocket: it receives message.send and delivers the user's events."""

import asyncio
import logging
from dataclasses import dataclass
from uuid import UUID

from fastapi import WebSocket, WebSocketDisconnect
from fastapi.websockets import WebSocketState
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.sessions import authenticate_token
from pacefolk.core.database import SessionFactory
from pacefolk.core.error_codes import ErrorCode
from pacefolk.core.errors import ApiError, UnauthenticatedError
from pacefolk.core.logs import describe_exception
from pacefolk.core.settings import Settings
from pacefolk.messages.frames import find_client_id, parse_frame
from pacefolk.messages.schemas import MessageAckEvent
from pacefolk.messages.sending import send_message
from pacefolk.realtime.events import SocketErrorEvent, SocketEvent
from pacefolk.realtime.hub import CloseCode, EventHub, SocketCloseError, Subscription
from pacefolk.users.models import User

logger = logging.getLogger(__name__)

# The client offers [SUBPROTOCOL, token]: browsers cannot set any other handshake header.
SUBPROTOCOL = "pacefolk.v1"


@dataclass(frozen=True)
class ChatSocket:
    """One connection. Each frame has its own transaction, so an idle socket holds none."""

    websocket: WebSocket
    session_factory: SessionFactory
    settings: Settings

    async def authenticate(self, session: AsyncSession) -> tuple[UUID, User]:
        """Return the id and the user of the handshake's session, if it is still valid."""
        token = self.websocket.scope["subprotocols"][-1]
        try:
            principal = await authenticate_token(session, self.settings, token)
        except UnauthenticatedError as error:
            raise SocketCloseError(CloseCode.UNAUTHENTICATED) from error
        if principal.user is None:
            raise SocketCloseError(CloseCode.PROFILE_REQUIRED)
        return principal.session_id, principal.user

    async def handle_frame(self, frame: str | None) -> SocketEvent:
        """Return the reply to frame, which is None if it was binary."""
        try:
            event = parse_frame(frame)
            async with self.session_factory.begin() as session:
                _, sender = await self.authenticate(session)
                message = await send_message(session, sender, event)
            return MessageAckEvent(message=message)
        except ApiError as error:
            code, detail = error.code, error.detail
        except (OSError, SQLAlchemyError):
            logger.exception("The transaction of message.send failed")
            code, detail = ErrorCode.SERVICE_UNAVAILABLE, "transaction failed"
        return SocketErrorEvent(client_id=find_client_id(frame), code=code, detail=detail)

    async def receive_frames(self) -> None:
        while True:
            message = await self.websocket.receive()
            if message["type"] == "websocket.disconnect":
                raise WebSocketDisconnect(message["code"])
            reply = await self.handle_frame(message.get("text"))
            await self.websocket.send_text(reply.serialize_frame())

    async def deliver_events(self, subscription: Subscription) -> None:
        while True:
            frame = await subscription.frames.get()
            # The hub's periodic check would leave a revoked session a few more seconds of events.
            async with self.session_factory() as session:
                await self.authenticate(session)
            await self.websocket.send_text(frame)

    async def exchange_frames(self, subscription: Subscription) -> None:
        """Run until the client disconnects or the socket must close. Both raise."""
        tasks = [
            asyncio.create_task(self.receive_frames()),
            asyncio.create_task(self.deliver_events(subscription)),
            asyncio.create_task(subscription.raise_on_close()),
        ]
        try:
            await asyncio.gather(*tasks)
        finally:
            for task in tasks:
                task.cancel()

    async def serve(self, hub: EventHub) -> None:
        if SUBPROTOCOL not in self.websocket.scope["subprotocols"]:
            await self.websocket.close()
            return
        try:
            async with self.session_factory() as session:
                session_id, user = await self.authenticate(session)
            # The app refetches when the socket opens, so the subscription must exist by then.
            with hub.subscribe(user.id, session_id) as subscription:
                await self.websocket.accept(SUBPROTOCOL)
                await self.exchange_frames(subscription)
        except SocketCloseError as error:
            await self.close(error.close_code)
        except (OSError, SQLAlchemyError) as error:
            logger.warning("Authenticating a socket failed: %s", describe_exception(error))
            await self.close(CloseCode.EVENTS_MISSED)

    async def close(self, close_code: CloseCode) -> None:
        # A client can read a close code only after the handshake.
        if self.websocket.application_state == WebSocketState.CONNECTING:
            await self.websocket.accept(SUBPROTOCOL)
        await self.websocket.close(close_code)
