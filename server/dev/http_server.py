"""What the development server and the simulator's control API share."""

from types import FrameType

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


class GracefulServer(uvicorn.Server):
    """`npm run dev` forwards Ctrl-C, and Uvicorn would take that second SIGINT as an order to abort."""

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        self.should_exit = True


async def serve_until_stopped(app: FastAPI, port: int) -> None:
    """Serve `app` on loopback, and return after SIGINT or SIGTERM."""
    config = uvicorn.Config(app, port=port, log_level="warning", timeout_graceful_shutdown=1)
    await GracefulServer(config).serve()
