"""JSON logs on standard output."""

import logging
import sys
import traceback

import structlog
from structlog.typing import ExcInfo, Processor


def _describe_exception(exc_info: ExcInfo) -> str:
    """Describe an exception and its causes by type and stack.

    Messages are omitted: database and SMTP errors quote addresses and users' text.
    """
    descriptions = []
    error: BaseException | None = exc_info[1]
    while error is not None:
        stack = "".join(traceback.format_tb(error.__traceback__))
        descriptions.append(f"{type(error).__module__}.{type(error).__qualname__}\n{stack}")
        error = error.__cause__
    return "caused by ".join(descriptions)


def configure_logging(level: int = logging.INFO) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(_describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(level),
        logger_factory=structlog.WriteLoggerFactory(),
    )

    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer, foreign_pre_chain=[*processors, structlog.stdlib.add_logger_name]
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    # Uvicorn's access log has query strings, which hold URL signatures and searched addresses.
    # RequestContextMiddleware logs each request instead.
    logging.getLogger("uvicorn.access").handlers.clear()
    logging.getLogger("uvicorn.access").propagate = False
