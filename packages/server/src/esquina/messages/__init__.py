"""Chat. A ride request and its rides share one thread."""
