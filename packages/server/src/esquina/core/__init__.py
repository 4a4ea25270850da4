"""Infrastructure and value types that every domain uses."""
