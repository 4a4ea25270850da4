"""The Los Angeles County gazetteer and its search."""
