"""Probes for a proxy or an uptime monitor."""
