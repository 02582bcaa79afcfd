import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '4391';
const baseURL = `http://127.0.0.1:${port}`;
const executablePath = process.env.CHROMIUM ?? String(execSync('command -v chromium')).trim();

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.ts', timeout: 600_000 },
  ],
  webServer: {
    command: 'bash scripts/serve-e2e.sh',
    url: `${baseURL}/health`,
    timeout: 120_000,
    env: {
      OFFLINE: '1',
      PORT: port,
      DATA_DIR: process.env.E2E_DATA_DIR ?? `../.cache/e2e-${port}`,
    },
  },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    // Far from the cities under test, so that a time read off the device's clock shows.
    timezoneId: 'America/Los_Angeles',
    launchOptions: { executablePath, args: ['--disable-background-networking'] },
  },
});
