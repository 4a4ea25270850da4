"""Stored notifications and their delivery to devices and by mail."""
