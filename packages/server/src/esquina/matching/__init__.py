"""Finds the trips that go the same way at the same time."""
