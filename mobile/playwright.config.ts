import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';
import { addressOf, PORT, WIKI_BACKEND_PORT } from './e2e/support/ports';

const executablePath = process.env.CHROMIUM ?? String(execSync('command -v chromium')).trim();

const wiki = process.env.TEST_WIKI_URL;

const backendOn = (port: number, settings = {}) => ({
  command: 'bash scripts/serve-e2e.sh',
  url: `${addressOf(port)}/health`,
  timeout: 120_000,
  env: { OFFLINE: '1', PORT: String(port), DATA_DIR: `../.cache/e2e-${port}`, ...settings },
});

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when retried is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
  webServer: [
    backendOn(PORT),
    ...(wiki ? [backendOn(WIKI_BACKEND_PORT, { WIKIVOYAGE_URL: wiki, WIKIPEDIA_URL: wiki })] : []),
  ],
  use: {
    baseURL: addressOf(PORT),
    viewport: { width: 390, height: 844 },
    // Far from the cities under test, so that a time read off the device's clock shows.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath, args: ['--disable-background-networking'] },
  },
});
