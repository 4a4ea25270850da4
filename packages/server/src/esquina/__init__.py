"""The Esquina server: HTTP and WebSocket API, Celery worker and operator CLI."""
