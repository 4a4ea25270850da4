"""Agreed rides: seats, state, the driver's location and the cost split."""
