"""Fills the gazetteer's tables from the bundled files or a Census file."""
