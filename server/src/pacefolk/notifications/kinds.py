"""How each kind of notification is delivered and who can see it."""

from pacefolk.notifications.models import NotificationKind as Kind

# The text names the actor, so a block with the actor suppresses them.
ACTOR_KINDS = frozenset(
    {Kind.RUN_JOINED, Kind.RUN_COMMENT, Kind.MEMBERSHIP_REQUESTED, Kind.NEW_FOLLOWER}
)

# Removal and cancellation notices stay visible when their subject is hidden or deleted.
NOTICE_KINDS = frozenset(
    {
        Kind.RUN_CANCELLED,
        Kind.REMOVED_FROM_RUN,
        Kind.REMOVED_FROM_GROUP,
        Kind.GROUP_DELETED,
        Kind.CONTENT_REMOVED,
    }
)

MAILED_KINDS = frozenset({Kind.RUN_CANCELLED, Kind.RUN_CHANGED, Kind.WAITLIST_PROMOTED})

# Users can turn these off. The other kinds report a decision about the user and always arrive.
OPTIONAL_KINDS = ACTOR_KINDS | {
    Kind.RUN_REMINDER,
    Kind.RUN_CHANGED,
    Kind.GROUP_RUN_PLANNED,
    Kind.MESSAGE_RECEIVED,
}
