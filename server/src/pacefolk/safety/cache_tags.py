# The cache tags of every response that a block or a moderator's decision can change.
USER_CONTENT_TAGS = (
    "comments",
    "conversations",
    "discover",
    "follows",
    "groups",
    "messages",
    "notifications",
    "routes",
    "runs",
    "unreadNotifications",
    "users",
)
