#!/usr/bin/env bash
# Exits with one line that names the first missing prerequisite of the server.
set -eu
cd "$(dirname "$0")/.."

# Usage: require_success MESSAGE COMMAND...
require_success() {
  "${@:2}" >/dev/null 2>&1 || {
    echo "$1" >&2
    exit 1
  }
}

require_success 'Poetry is not on PATH. Install it with: pipx install poetry' command -v poetry
require_success 'redis-server is not on PATH. Install Redis 7 or later.' command -v redis-server
require_success "The server's packages are missing. Run: poetry -C packages/server install" \
  test -x packages/server/.venv/bin/uvicorn
