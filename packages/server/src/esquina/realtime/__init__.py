"""The WebSocket that carries events to and from open apps."""
