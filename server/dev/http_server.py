"""What the development server and the simulator's control API share."""

import signal

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware


def allow_loopback_origins(app: FastAPI) -> None:
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )


async def serve_until_stopped(app: FastAPI, port: int) -> None:
    """Serve `app` on loopback, and return after SIGINT or SIGTERM."""
    config = uvicorn.Config(app, port=port, log_level="warning", timeout_graceful_shutdown=1)
    # Uvicorn raises its stop signal again on return, which would skip the caller's clean-up.
    for stop_signal in (signal.SIGINT, signal.SIGTERM):
        signal.signal(stop_signal, lambda _signal, _frame: None)
    await uvicorn.Server(config).serve()
