"""The conversations of the test logins."""

from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.users import build_demo_id
from pacefolk.core.clock import get_current_time
from pacefolk.messages.models import Conversation, Message
from pacefolk.runs.models import Run
from pacefolk.runs.visibility import is_upcoming_run

HOUR, DAY = 60, 24 * 60


class DemoConversation(NamedTuple):
    run_title: str | None
    unread_count: int
    # (sender key, age in minutes, text)
    messages: list[tuple[str, int, str]]


# fmt: off
DEMO_CONVERSATIONS = [DemoConversation(*row) for row in [
    ("Riverside easy 8", 2, [
        ("maja", DAY + 42, "Hi! Is 5:45 a strict pace? I’m closer to 6:00."),
        ("anais", DAY + 39, "Not at all, we wait at each bridge."),
        ("anais", DAY + 38, "Look for the yellow jacket by the steps."),
        ("maja", DAY + 35, "Perfect, see you there."),
        ("anais", 13, "A few of us get soup afterwards."),
        ("anais", 12, "Shall I save you a seat?"),
    ]),
    (None, 1, [
        ("maja", 4 * HOUR, "Which head torch would you get for a first winter on trails?"),
        ("oskar", 3 * HOUR, "Anything from 400 lumen. Borrow my spare before you buy one."),
    ]),
    (None, 0, [
        ("johanna", DAY + 5 * HOUR, "That was my first 5K without a walk break!"),
        ("maja", DAY + 4 * HOUR, "You flew up that last hill. Same time next week?"),
    ]),
    ("Friday bun run", 0, [
        ("maja", 3 * DAY + 20, "Does the bakery take cards?"),
        ("chiara", 3 * DAY, "Cards only. The cardamom ones go first, so we run faster at the end."),
    ]),
    (None, 0, [
        ("ebba", 9 * DAY + 30, "I think I have your gloves from Saturday. Green, slightly soggy?"),
        ("maja", 9 * DAY, "Those are mine. Thank you!"),
    ]),
    (None, 1, [
        ("oskar", 7 * HOUR, "Could you lead the hills next week? I’m away for work."),
        ("nadia", 50, "Happy to. Six repeats or eight?"),
    ]),
    (None, 1, [
        ("elin", 2 * DAY, "We’re two marshals short for the spring race. Interested?"),
        ("lars", 2 * HOUR, "Put me down, ideally at a corner with sun."),
    ]),
    (None, 0, [
        ("tomas", 4 * DAY + 15, "Is the track booked for Wednesday?"),
        ("elin", 4 * DAY, "Lanes one to three, from six."),
    ]),
    ("Poles and fika at Gunnebo", 1, [
        ("greta", 6 * HOUR, "Do you still need to borrow poles?"),
        ("sigrid", 5 * HOUR, "Yes please, 110 cm if you have them."),
    ]),
]]
# fmt: on


async def add_conversation(session: AsyncSession, demo: DemoConversation) -> None:
    current_time = get_current_time()
    user_ids = sorted({build_demo_id(sender_key) for sender_key, _, _ in demo.messages})
    conversation = Conversation(
        first_user_id=user_ids[0],
        second_user_id=user_ids[1],
        last_message_at=current_time - timedelta(minutes=demo.messages[-1][1]),
    )
    session.add(conversation)
    await session.flush()
    run_id = await session.scalar(
        select(Run.id).where(Run.title == demo.run_title, is_upcoming_run()).order_by(Run.starts_at)
    )
    for index, (sender_key, age_min, text) in enumerate(demo.messages):
        sender_id = build_demo_id(sender_key)
        session.add(
            Message(
                conversation_id=conversation.id,
                sender_id=sender_id,
                recipient_id=next(user_id for user_id in user_ids if user_id != sender_id),
                client_id=build_demo_id(f"message:{text}").hex,
                text=text,
                created_at=current_time - timedelta(minutes=age_min),
                is_read=index < len(demo.messages) - demo.unread_count,
                run_id=run_id if index == 0 else None,
            )
        )


async def load_messages(session: AsyncSession) -> None:
    for demo in DEMO_CONVERSATIONS:
        await add_conversation(session, demo)
