#!/usr/bin/env node
import { StartupError } from './common/startup-error';
import { createApp } from './create-app';
import { loadSettings } from './settings/settings';

try {
  const settings = loadSettings();
  const app = await createApp(settings);
  app.enableShutdownHooks();
  await app.listen(settings.port, settings.host);
  console.log(`Ready at ${await app.getUrl()}`);
} catch (error) {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
