import { once } from 'node:events';
import { isIPv6, type AddressInfo } from 'node:net';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { StartupError } from '../common/startup-error';
import { createApp } from '../create-app';
import type { Settings } from '../settings/settings';

/** Longer than a proxy's usual minute, so that it never reuses a connection that we are closing. */
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 10_000;

/** Lets the requests under way finish, then closes the database. */
function stopOnSignal(app: NestExpressApplication): void {
  const server = app.getHttpServer();
  let stopping = false;
  const stop = async () => {
    // Under npm, one Ctrl-C arrives twice.
    if (stopping) {
      return;
    }
    stopping = true;
    setInterval(() => server.closeIdleConnections(), 50);
    setTimeout(() => {
      console.warn('Stopped with work still under way');
      process.exit(0);
    }, SHUTDOWN_GRACE_MS);
    await app.close();
    process.exit(0);
  };
  process.on('SIGINT', stop).on('SIGTERM', stop).on('SIGHUP', stop);
}

export async function serve(settings: Settings): Promise<void> {
  const { host, port } = settings;
  const app = await createApp(settings);
  await app.init();

  // Nest's own listen() would log a failure with its stack before we could word it.
  const server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await app.close();
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'it is in use' : code;
    throw new StartupError(`Cannot listen on HOST ${host}, PORT ${port}: ${reason}`);
  }
  stopOnSignal(app);
  if (!settings.offline && !settings.operatorContact) {
    console.warn(
      'Set OPERATOR_CONTACT, or Wikimedia allows 10 calls a minute and decks fill slowly',
    );
  }
  const { port: boundPort } = server.address() as AddressInfo;
  console.log(`Ready at http://${isIPv6(host) ? `[${host}]` : host}:${boundPort}`);
}
