from esquina.core.errors import ErrorType

CHAT_READ_ONLY = ErrorType(
    status=409,
    code="chat_read_only",
    en="This chat is closed.",
    es="Este chat ya está cerrado.",
)
