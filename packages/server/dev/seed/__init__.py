"""Model-written sample neighbors and their history, created through the real services."""
