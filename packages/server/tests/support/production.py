def build_environment(settings, smtp_port):
    """Return the variables that point the `esquina` command at the test servers."""
    return {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "PUBLIC_URL": settings.public_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "PHOTO_DIRECTORY": str(settings.photo_directory),
        "OPERATOR_EMAIL": settings.operator_email,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
        "SMTP_SENDER": "no-reply@example.org",
    }
