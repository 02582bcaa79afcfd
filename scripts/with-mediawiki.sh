#!/usr/bin/env bash
# Runs a command beside a real MediaWiki on loopback, loaded with the pages and photos in
# REFERENCE_DATA. The command finds the wiki's base URL in TEST_WIKI_URL.
#
#   REFERENCE_DATA=../shared/data scripts/with-mediawiki.sh npm test -w backend
set -euo pipefail

fail() {
  echo "with-mediawiki: $1" >&2
  exit 2
}

mediawiki=${MEDIAWIKI_DIR:-/usr/share/mediawiki}
support=$(cd "$(dirname "$0")/../backend/test/wiki/mediawiki" && pwd)

[ $# -gt 0 ] || fail "usage: $0 COMMAND..."
[ -d "${REFERENCE_DATA:-}/wikivoyage" ] || fail "set REFERENCE_DATA to the folder of reference data"
command -v php >/dev/null && [ -f "$mediawiki/api.php" ] ||
  fail "needs MediaWiki: apt-get install --no-install-recommends mediawiki php-cli php-sqlite3 php-gd"

REFERENCE_DATA=$(cd "$REFERENCE_DATA" && pwd)
TEST_WIKI_DIR=$(mktemp -d)
port=$(php -r 'echo explode(":", stream_socket_get_name(stream_socket_server("tcp://127.0.0.1:0"), false))[1];')
TEST_WIKI_URL=http://127.0.0.1:$port
export REFERENCE_DATA TEST_WIKI_DIR TEST_WIKI_URL
log=$TEST_WIKI_DIR/log.txt
server=

stop() {
  # PHP's workers outlive their parent, so its whole process group is ended.
  [ -z "$server" ] || kill -- "-$server" 2>/dev/null || true
  rm -rf "$TEST_WIKI_DIR"
}
trap stop EXIT

step() {
  "$@" >>"$log" 2>&1 || {
    tail -n 30 "$log" >&2
    fail "failed: $*"
  }
}

export MW_INSTALL_PATH=$mediawiki MW_CONFIG_FILE=$TEST_WIKI_DIR/LocalSettings.php
step php "$mediawiki/maintenance/install.php" --dbtype sqlite --dbpath "$TEST_WIKI_DIR/db" \
  --confpath "$TEST_WIKI_DIR" --server "$TEST_WIKI_URL" --scriptpath /w \
  --pass "$(php -r 'echo bin2hex(random_bytes(16));')" "Test wiki" Admin
echo "require '$support/settings.php';" >>"$MW_CONFIG_FILE"
step php "$support/load.php"

PHP_CLI_SERVER_WORKERS=4 setsid php -d opcache.enable_cli=1 -S "127.0.0.1:$port" \
  -t "$TEST_WIKI_DIR" "$support/router.php" >>"$log" 2>&1 </dev/null &
server=$!
step php -r 'for ($try = 0; $try < 100 && !@file_get_contents($argv[1]); $try++) usleep(100000);
  exit($try < 100 ? 0 : 1);' "$TEST_WIKI_URL/w/api.php?action=query&format=json"

unset MW_INSTALL_PATH MW_CONFIG_FILE
"$@"
