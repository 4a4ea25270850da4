"""Turns typed text into ranked `GeocodeResult`s."""
