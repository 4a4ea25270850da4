"""Reports about users, and the commands with which the operator acts on them."""
