"""Runs the ASGI application under uvicorn."""

import logging

import uvicorn
from fastapi import FastAPI

# uvicorn closes the socket of a larger frame with code 1009, without buffering it.
MAX_BUFFERED_FRAME_BYTES = 256 * 1024


def run_server(app: FastAPI, host: str, port: int) -> None:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # AccessLogMiddleware replaces uvicorn's access log, which prints query strings.
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        log_config=None,
        ws_max_size=MAX_BUFFERED_FRAME_BYTES,
    )
