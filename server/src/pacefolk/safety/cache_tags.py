# The cache tags of every response that a block or a moderator's decision can change.
USER_CONTENT_TAGS = (
    "classifieds",
    "comments",
    "conversations",
    "discover",
    "feed",
    "follows",
    "groups",
    "messages",
    "notifications",
    "organisations",
    "routes",
    "runs",
    "unreadNotifications",
    "users",
)
