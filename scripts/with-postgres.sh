#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a new PostgreSQL server, which is removed afterwards.
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND..." >&2
  exit 2
fi

# Debian keeps the server's programs off the PATH.
initdb=$(command -v initdb || find /usr/lib/postgresql -name initdb 2>/dev/null | sort -V | tail -1 || true)
if [ -z "$initdb" ]; then
  echo "PostgreSQL is not installed (on Debian: apt-get install postgresql)" >&2
  exit 1
fi
bin=$(dirname "$initdb")

folder=$(mktemp -d)
password=$(node -p "crypto.randomUUID()")
echo "$password" >"$folder/password"

# PostgreSQL refuses to run as root.
if [ "$(id -u)" -eq 0 ]; then
  chown -R postgres "$folder"
  as_owner() { (cd "$folder" && runuser -u postgres -- "$@"); }
else
  as_owner() { "$@"; }
fi

clean_up() {
  if [ -f "$folder/data/postmaster.pid" ]; then
    as_owner "$bin/pg_ctl" stop --silent -D "$folder/data" --mode immediate
  fi
  rm -rf "$folder"
}
trap clean_up EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => {
  process.stdout.write(String(s.address().port));
  s.close();
})")

as_owner "$bin/initdb" -D "$folder/data" --username walkday --pwfile "$folder/password" \
  --auth scram-sha-256 --encoding UTF8 --no-locale --no-sync >/dev/null
as_owner "$bin/pg_ctl" start --silent --wait -D "$folder/data" --log "$folder/log" \
  -o "-c listen_addresses=127.0.0.1 -c port=$port -c unix_socket_directories=$folder" ||
  { cat "$folder/log" >&2; exit 1; }

TEST_DATABASE_URL="postgres://walkday:$password@127.0.0.1:$port/postgres" "$@"
