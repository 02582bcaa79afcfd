import { StartupError } from '../common/startup-error';
import { buildGraph } from '../route/valhalla/build-graph';
import type { Settings } from '../settings/settings';
import { typedPath } from './typed-path';

export function routerBuild({ dataDir }: Settings, extracts: string[]): void {
  if (extracts.length === 0) {
    throw new StartupError('Name the extracts to build from: router:build FILE.osm.pbf...');
  }
  const files = extracts.map(file => typedPath(file, 'router:build'));
  console.log(`Built the walking graph in ${buildGraph(dataDir, files)}`);
}
