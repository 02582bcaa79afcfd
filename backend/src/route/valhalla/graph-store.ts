import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

// Each graph has a folder of its own, named by its time, so that a running server never mixes the
// tiles of two builds and a failed build leaves the last good one in use.
const GRAPH_NAME = /^\d+$/;

const storeIn = (dataDir: string) => path.join(dataDir, 'graphs');

function graphsIn(dataDir: string): string[] {
  const store = storeIn(dataDir);
  const names = existsSync(store) ? readdirSync(store) : [];
  return names
    .filter(name => GRAPH_NAME.test(name))
    .sort()
    .map(name => path.join(store, name));
}

export const currentGraph = (dataDir: string): string | undefined => graphsIn(dataDir).at(-1);

/** Has `fill` write tiles into an empty folder, which then becomes the only graph. */
export function replaceGraph(dataDir: string, fill: (folder: string) => void): string {
  const store = storeIn(dataDir);
  mkdirSync(store, { recursive: true, mode: 0o700 });
  const draft = mkdtempSync(path.join(store, 'unfinished-'));
  try {
    fill(draft);
    const outdated = graphsIn(dataDir);
    const graph = path.join(store, String(Date.now()));
    renameSync(draft, graph);
    outdated.forEach(folder => rmSync(folder, { recursive: true }));
    return graph;
  } finally {
    rmSync(draft, { recursive: true, force: true });
  }
}
