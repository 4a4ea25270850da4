"""The OpenID Connect issuer, on Authlib: one public client, authorization codes and PKCE."""
