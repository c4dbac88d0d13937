"""Deletes an account. Foreign keys delete the user's content and anonymise their comments."""

from pathlib import Path
from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from pacefolk.accounts.models import Account
from pacefolk.comments.models import Comment
from pacefolk.groups.models import Group
from pacefolk.media.cleanup import delete_user_media
from pacefolk.notifications.models import Notification
from pacefolk.organisations.models import Organisation
from pacefolk.organisations.succession import remove_user_from_organisations
from pacefolk.runs.locks import lock_runs
from pacefolk.runs.models import Run
from pacefolk.runs.roster import withdraw_users
from pacefolk.safety.models import Report
from pacefolk.safety.withdrawal import is_on_roster, is_personal_run_of, withdraw_user
from pacefolk.users.models import User


async def erase_cancellation_reasons(session: AsyncSession, user_id: UUID) -> None:
    personal_run_ids = select(Run.id).where(is_personal_run_of(user_id))
    await session.execute(
        update(Notification).where(Notification.run_id.in_(personal_run_ids)).values(detail=None)
    )
    await session.execute(
        update(Run)
        .where(is_personal_run_of(user_id), Run.cancellation_reason.is_not(None))
        .values(cancellation_reason=None)
    )


async def erase_retained_content(session: AsyncSession, user_id: UUID) -> None:
    """Clear the user's text and routes from the rows that stay for other users."""
    await session.execute(
        update(Run)
        .where(is_personal_run_of(user_id))
        .values(description="", route_outline=None, route_snapshot=None)
    )
    await session.execute(update(Report).where(Report.reporter_id == user_id).values(details=""))


async def detach_open_reports(session: AsyncSession, user_id: UUID) -> None:
    """Exempt from the cascade the open reports whose target stays visible without user_id."""
    is_target_retained = or_(
        *(exists().where(model.id == Report.target_id) for model in (Comment, Group, Organisation))
    )
    await session.execute(
        update(Report)
        .where(Report.author_id == user_id, Report.decided_at.is_(None), is_target_retained)
        .values(author_id=None)
    )


async def delete_account(session: AsyncSession, media_directory: Path, account_id: UUID) -> None:
    # The lock makes a repeated request wait, and then find nothing to delete.
    await session.execute(
        select(Account.id).where(Account.id == account_id).with_for_update(key_share=True)
    )
    await remove_user_from_organisations(session, account_id)
    # It precedes withdraw_user, whose notices have a reason of their own.
    await erase_cancellation_reasons(session, account_id)
    await withdraw_user(session, account_id)
    # From this lock on, a concurrent join cannot add a participation that the loop misses.
    await session.execute(select(User.id).where(User.id == account_id).with_for_update())
    # A cascade would leave the participant_count of past and cancelled runs too high.
    for run in await lock_runs(session, is_on_roster(account_id)):
        await withdraw_users(session, run, [account_id])
    await erase_retained_content(session, account_id)
    await detach_open_reports(session, account_id)
    await session.execute(delete(User).where(User.id == account_id))
    await delete_user_media(session, media_directory, account_id)
    await session.execute(delete(Account).where(Account.id == account_id))
