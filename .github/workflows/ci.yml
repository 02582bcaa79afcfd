# The checks that need only Node, one job to a package. .ci/run adds those that need reference data.
name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

jobs:
  check:
    runs-on: ubuntu-latest
    strategy:
      fail-fast: false
      matrix:
        command:
          - npm run lint && npm run typecheck
          - npm test -w core
          - npm test -w backend
          - npm test -w mobile
          - make native
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 20
          cache: npm
      - run: npm ci --ignore-scripts
      - run: ${{ matrix.command }}
