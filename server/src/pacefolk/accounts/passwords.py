"""Argon2 password hashing, off the event loop."""

from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# Bounds the memory that concurrent sign-ins take.
hashing_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(password_context.hash, password, limiter=hashing_limiter)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Return whether password matches. A missing password_hash takes as long as a mismatch."""
    return await to_thread.run_sync(
        password_context.verify, password, password_hash, limiter=hashing_limiter
    )
