#!/usr/bin/env bash
# Installs the package outside the checkout, and checks that its command serves the API and the
# preview. `pack` installs the output of `npm pack`; `git` installs the last commit by its git URL.
set -euo pipefail

checkout=$(cd "$(dirname "$0")/.." && pwd)
folder=$(mktemp -d)
server=
clean_up() {
  if [ -n "$server" ] && kill "$server" 2>/dev/null; then
    wait "$server" || true
  fi
  rm -rf "$folder"
}
trap clean_up EXIT

case "${1:-pack}" in
pack)
  (cd "$checkout" && npm pack --silent --pack-destination "$folder" >/dev/null)
  package=$(echo "$folder"/*.tgz)
  ;;
git) package="git+file://$checkout" ;;
*)
  echo "Usage: $0 [pack|git]" >&2
  exit 2
  ;;
esac

cd "$folder"
echo '{ "private": true }' >package.json
npm install --no-audit --no-fund --prefer-offline --loglevel error "$package"

command=(env -i PATH="$PATH" OFFLINE=1 PORT=0 node_modules/.bin/city-walking-day-planner)
if [ -n "${REFERENCE_DATA:-}" ]; then
  "${command[@]}" router:build "$(cd "$OLDPWD" && cd "$REFERENCE_DATA" && pwd)/osm/monaco.osm.pbf"
else
  echo "Skipped, as REFERENCE_DATA is not set: routing on a graph"
fi

"${command[@]}" >log 2>&1 &
server=$!
for _ in $(seq 240); do
  if grep -qs '^Ready at' log || ! kill -0 "$server" 2>/dev/null; then
    break
  fi
  sleep 0.5
done
cat log

node --input-type=module - "$(sed -n 's/^Ready at //p' log)" <<'CHECKS'
import assert from 'node:assert/strict';

const address = process.argv[2];
assert.ok(address, 'The command did not start');

async function call(path, body) {
  const post = { method: 'POST', headers: { 'Content-Type': 'application/json' } };
  const answer = await fetch(new URL(path, address), body && { ...post, body: JSON.stringify(body) });
  assert.ok(answer.ok, `${path} answered ${answer.status}`);
  return answer.headers.get('Content-Type').includes('json') ? answer.json() : answer.text();
}

const files = [...(await call('/')).matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(match => match[1]);
assert.ok(files.some(file => file.endsWith('.js')), 'The preview names no script');
await Promise.all(files.map(file => call(file)));

assert.ok((await call('/cities')).length > 80);
assert.ok((await call('/cities/rome/places')).some(place => place.title === 'Pantheon'));
assert.equal((await call('/cities/search?q=Москва'))[0].name, 'Moscow');
assert.ok((await call('/docs-json')).paths['/route/walk']);
assert.ok((await call('/auth/register', { email: 'a@example.com', password: 'a long walk' })).token);

const coordinates = [{ lat: 43.7391, lon: 7.4281 }, { lat: 43.7312, lon: 7.4209 }];
const { legs } = await call('/route/walk', { coordinates });
assert.equal(legs[0].estimated, !process.env.REFERENCE_DATA);

console.log('The installed command serves the API and the preview.');
CHECKS
