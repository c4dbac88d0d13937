from uuid import uuid4

from pacefolk.messages.schemas import MessageSendEvent
from pacefolk.messages.sending import send_message


def build_send_event(recipient, **overrides):
    defaults = {
        "type": "message.send",
        "clientId": uuid4().hex,
        "recipientId": str(recipient.id),
        "text": "See you there",
    }
    return defaults | overrides


async def create_message(database, sender, recipient, **overrides):
    event = MessageSendEvent(**build_send_event(recipient, **overrides))
    async with database.session_factory.begin() as session:
        return await send_message(session, sender, event)
