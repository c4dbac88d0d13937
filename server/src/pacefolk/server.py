"""Runs the ASGI application under uvicorn."""

import gc

import uvicorn
from fastapi import FastAPI

from pacefolk.core.logs import configure_logging

# uvicorn closes the socket of a larger frame with code 1009, without buffering it.
MAX_BUFFERED_FRAME_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_SEC = 15
# At the default of 700, the collector runs several times in each request.
GC_ALLOCATION_THRESHOLD = 10_000


def configure_garbage_collector() -> None:
    # The objects of start-up never become garbage, so later collections can skip them.
    gc.collect()
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def run_server(app: FastAPI, host: str, port: int) -> None:
    configure_logging()
    configure_garbage_collector()
    uvicorn.run(
        app,
        host=host,
        port=port,
        # AccessLogMiddleware replaces uvicorn's access log, which prints query strings.
        access_log=False,
        log_config=None,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_BUFFERED_FRAME_BYTES,
        # Frames are short, and a compression context would be most of a socket's memory.
        ws_per_message_deflate=False,
    )
