"""Development entry points, fakes, test logins and seed data. Not part of the wheel."""
