"""Accounts, profiles, photos and blocks."""
