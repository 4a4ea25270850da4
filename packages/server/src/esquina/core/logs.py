"""JSON logs on standard output, one event per line.

An exception's text and a library's message arguments can quote a row, a URL or an SMTP reply, so
neither is ever written. Exception classes and stack frames locate a failure without them.
"""

import logging
import os
import sys
import traceback
from typing import Any

import structlog
from structlog.stdlib import ProcessorFormatter
from structlog.typing import EventDict, ExcInfo, WrappedLogger


def configure_logging() -> None:
    structlog.configure(
        processors=[ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(_create_formatter())
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("esquina").setLevel(logging.INFO)
    # Uvicorn's own handler would print the text of every unhandled exception.
    logging.getLogger("uvicorn").handlers.clear()
    logging.getLogger("uvicorn").propagate = True
    logging.captureWarnings(True)


def _create_formatter() -> logging.Formatter:
    return ProcessorFormatter(
        foreign_pre_chain=[_drop_message_arguments],
        processors=[
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(_describe_exception_chain),
            ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ],
    )


def _drop_message_arguments(_logger: WrappedLogger, _level: str, event: EventDict) -> EventDict:
    """Keep the first line of a library's format string; asyncio quotes values on the others."""
    message = event["_record"].msg
    if isinstance(message, BaseException):
        return {**event, "event": _describe_error(message)}
    return {**event, "event": str(message).strip().partition("\n")[0]}


def _describe_exception_chain(exc_info: ExcInfo) -> list[dict[str, Any]]:
    return [
        {
            "class": _describe_error(error),
            "frames": [
                f"{frame.f_globals.get('__name__')}:{line_number} in {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(error.__traceback__)
            ],
        }
        for error in _list_related_errors(exc_info[1])
    ]


def _list_related_errors(root_error: BaseException) -> list[BaseException]:
    """Return `root_error`, its causes and the members of any exception group among them."""
    errors = [root_error]
    for error in errors:
        members = error.exceptions if isinstance(error, BaseExceptionGroup) else ()
        for related in (*members, error.__cause__ or error.__context__):
            if related is not None and related not in errors:
                errors.append(related)
    return errors


def _describe_error(error: BaseException) -> str:
    class_name = f"{type(error).__module__}.{type(error).__name__}".removeprefix("builtins.")
    if isinstance(error, OSError) and isinstance(error.errno, int):
        return f"{class_name} ({os.strerror(error.errno)})"
    return class_name
