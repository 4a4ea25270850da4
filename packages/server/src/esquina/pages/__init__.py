"""The public web pages: privacy, terms, contact and account deletion."""
