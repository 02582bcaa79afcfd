.PHONY: start test e2e native bench

INSTALLED := node_modules/.package-lock.json

# Serves the API and the browser preview on one port.
start: $(INSTALLED)
	@npm start --silent

# Lint, types and every test that needs only Node.
test: $(INSTALLED)
	npm run --silent lint
	npm run --silent typecheck
	npm test

# The browser tests. They need Chromium on PATH, or CHROMIUM set to its path.
e2e: $(INSTALLED)
	npm run --silent build
	npm run --silent e2e --workspace mobile

# All of a phone build that needs no platform SDK.
native: $(INSTALLED)
	npm run --silent check:native --workspace mobile

# Runs every benchmark, even after one has missed its target.
bench: $(INSTALLED)
	npm run --silent build
	@status=0; \
	for file in bench/*.bench.ts; do echo "\n# $$file"; OFFLINE=1 npx tsx $$file || status=1; done; \
	npm run --silent bench --workspace mobile || status=1; \
	exit $$status

# No dependency needs its install script, and the targets above build what they use.
$(INSTALLED): package-lock.json
	npm ci --ignore-scripts --loglevel error
