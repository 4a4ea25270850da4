"""Requests and offers between two matching trips."""
