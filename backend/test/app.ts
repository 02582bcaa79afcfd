import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { createApp } from '../src/create-app';
import { parseSettings, type Environment } from '../src/settings/settings';

export const makeTempDir = () => mkdtempSync(path.join(tmpdir(), 'walkday-test-'));

/** Settings as a test needs them: offline, on a free port, and blind to the real environment. */
export const testSettings = (overrides: Environment = {}) =>
  parseSettings({ PORT: '0', ...overrides, OFFLINE: '1' });

/**
 * Starts the whole backend on loopback, with settings under their environment names. It gets an
 * empty database unless DATA_DIR or DATABASE_URL is given.
 */
export async function startApp(overrides: Environment = {}) {
  const tempDir = makeTempDir();
  const settings = testSettings({ DATA_DIR: tempDir, ...overrides });
  const app = await createApp(settings, ['error']);
  await app.listen(settings.port, settings.host);
  const url = await app.getUrl();
  return {
    app,
    url,
    settings,
    api: supertest(url),
    async close() {
      await app.close();
      rmSync(tempDir, { recursive: true, force: true });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;
