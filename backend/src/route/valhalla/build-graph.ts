import { execFileSync, spawnSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { StartupError } from '../../common/startup-error';
import { replaceGraph } from './graph-store';

/** Valhalla's own launcher reports a crash as a success, so it is only asked where the tool is. */
function findTileBuilder(): string {
  try {
    const entry = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
    const launcher = path.join(path.dirname(entry), 'bin', 'valhalla-cli.js');
    const folder = execFileSync(process.execPath, [launcher, 'print_bin_path'], { stdio: 'pipe' });
    return path.join(folder.toString().trim(), 'valhalla_build_tiles');
  } catch (cause) {
    throw new StartupError(
      '@valhallajs/valhallajs is not installed, or has no build for this machine. Use VALHALLA_URL.',
      { cause },
    );
  }
}

/** Builds one walking graph from OpenStreetMap extracts, and returns its folder. */
export function buildGraph(dataDir: string, extracts: readonly string[]): string {
  for (const file of extracts) {
    if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
      throw new StartupError(`Cannot read ${file}: no such file`);
    }
  }
  const files = [...new Set(extracts.map(file => path.resolve(file)))];
  const builder = findTileBuilder();

  return replaceGraph(dataDir, folder => {
    const config = JSON.stringify({ logging: { type: '' }, mjolnir: { tile_dir: folder } });
    const { status, signal, stderr, error } = spawnSync(
      builder,
      ['--inline-config', config, ...files],
      { encoding: 'utf8', stdio: ['ignore', 'ignore', 'pipe'] },
    );
    if (status !== 0) {
      const lastLine = stderr?.trim().split('\n').at(-1)?.replace('what():', '').trim();
      const reason = error?.message ?? (lastLine || `Valhalla ended with ${signal ?? status}`);
      throw new StartupError(`Cannot build a graph from ${extracts.join(', ')}: ${reason}`);
    }
    if (!readdirSync(folder, { recursive: true }).some(name => String(name).endsWith('.gph'))) {
      throw new StartupError(`There are no streets or paths in ${extracts.join(', ')}`);
    }
  });
}
