"""Log configuration that keeps tokens, codes, positions and users' text out of the logs."""

import logging
import traceback
from types import TracebackType

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


def describe_exception(error: BaseException) -> str:
    """Return the class and the SQLSTATE or errno of error.

    Its message is omitted, because PostgreSQL and Pydantic quote rows and input in theirs.
    """
    class_name = f"{type(error).__module__}.{type(error).__qualname__}"
    code = getattr(error, "sqlstate", None) or getattr(error, "errno", None)
    return f"{class_name} code={code}" if code else class_name


def format_traceback(error: BaseException) -> str:
    """Return the stack of error and of each of its causes, the root cause first."""
    chain = [error]
    while (cause := chain[0].__cause__ or chain[0].__context__) and cause not in chain:
        chain.insert(0, cause)
    return "\n".join(
        "".join(
            ["Traceback:\n", *traceback.format_tb(item.__traceback__), describe_exception(item)]
        )
        for item in chain
    )


class RedactingFormatter(logging.Formatter):
    def formatException(self, exception_info: ExceptionInfo) -> str:
        _, error, _ = exception_info
        return "" if error is None else format_traceback(error)


def is_not_socket_access_record(record: logging.LogRecord) -> bool:
    """uvicorn logs each handshake's address and query string, even without its access log."""
    return '"WebSocket ' not in str(record.msg)


def configure_logging() -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.getLogger("uvicorn.error").addFilter(is_not_socket_access_record)
