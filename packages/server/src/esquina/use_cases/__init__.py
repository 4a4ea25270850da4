"""Operations that span domains, one per module."""
