import { spawn } from 'node:child_process';
import { tmpdir } from 'node:os';

export type ServerProcess = ReturnType<typeof spawnServer>;

/** Runs a built backend as its own process: offline, on a free port, and away from any `.env`. */
export function spawnServer(
  script: string,
  settings: Record<string, string | undefined>,
  { args = [] as string[], cwd = tmpdir() } = {},
) {
  const child = spawn(process.execPath, [script, ...args], {
    cwd,
    env: { PORT: '0', ...settings, OFFLINE: '1' },
  });
  let output = '';
  const exited = new Promise<number | null>(resolve => child.on('close', resolve));
  const address = new Promise<string | null>(resolve => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', chunk => {
        output += chunk;
        const url = /Ready at (\S+)\n/.exec(output)?.[1];
        if (url) {
          resolve(url);
        }
      });
    }
    child.on('close', () => resolve(null));
  });

  return {
    pid: child.pid,
    /** The exit code, or null when a signal ended it. */
    exited,
    output: () => output,
    async ready(): Promise<string> {
      const url = await address;
      if (!url) {
        throw new Error(`The server ended before it was ready:\n${output}`);
      }
      return url;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
