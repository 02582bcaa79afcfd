#!/usr/bin/env bash
# Starts the backend for the browser tests, with a walking graph of the reference extracts if there
# are any. The graph stays in DATA_DIR, so only the first run builds it.
set -euo pipefail
shopt -s nullglob
# Accounts and cached decks must not outlive a run.
rm -rf "$DATA_DIR/database"
graphs=("$DATA_DIR"/graphs/[0-9]*)
if [[ -n ${REFERENCE_DATA:-} && ${#graphs[@]} -eq 0 ]]; then
  node ../backend/dist/main.js router:build "$REFERENCE_DATA"/osm/*.osm.pbf
fi
exec node ../backend/dist/main.js
