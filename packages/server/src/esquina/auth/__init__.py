"""Sign-in with an emailed code, and revocable sessions."""
