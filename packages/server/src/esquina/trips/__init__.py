"""Posted commutes and their schedules."""
