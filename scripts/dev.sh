#!/usr/bin/env bash
# Prepares the database at DATABASE_URL, then runs the named processes until one of them exits.
# Usage: dev.sh [redis] [api] [worker] [preview] [metro] [--reset] [--no-seed]
set -eu
cd "$(dirname "$0")/.."

export API_PORT="${API_PORT:-8000}"
export PREVIEW_PORT="${PREVIEW_PORT:-5173}"
export REDIS_PORT="${REDIS_PORT:-6380}"
export UVICORN_RELOAD="${UVICORN_RELOAD:-true}"

poetry_run='poetry -C packages/server run'

get_command() {
  case "$1" in
    redis) echo "redis-server --bind 127.0.0.1 --port $REDIS_PORT --save '' --loglevel warning" ;;
    api)
      echo "$poetry_run uvicorn dev.app:create_dev_app --factory --port $API_PORT" \
        '--no-access-log --ws-max-size 65536 --ws-per-message-deflate false'
      ;;
    worker)
      echo "$poetry_run celery --app dev.worker --quiet worker --beat --pool threads --concurrency 3" \
        '--without-gossip --without-heartbeat --without-mingle'
      ;;
    preview) echo 'vite packages/mobile/dev --logLevel warn' ;;
    metro) echo 'npm start --silent --workspace packages/mobile -- --host 127.0.0.1' ;;
    *)
      echo "Unknown process name: $1" >&2
      return 1
      ;;
  esac
}

names=''
commands=()
prepare_options=''
for argument in "$@"; do
  if [[ $argument == --* ]]; then
    prepare_options+=" $argument"
  else
    names+="$argument,"
    commands+=("$(get_command "$argument")")
  fi
done

scripts/check-prerequisites.sh
$poetry_run python -m dev.prepare $prepare_options

cat <<TEXT

  App preview   http://localhost:$PREVIEW_PORT
  API           http://localhost:$API_PORT
  Sent mail     http://localhost:$API_PORT/dev/mail
  Server clock  http://localhost:$API_PORT/dev/time

TEXT
exec concurrently --kill-others --prefix-colors auto --names "$names" "${commands[@]}"
