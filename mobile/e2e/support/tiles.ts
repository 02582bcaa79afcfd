import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXAMPLES = '/usr/share/doc/tilemaker/examples';
const BOUNDS = [-74.021, 40.698, -73.997, 40.72];

export const HAS_TILEMAKER = existsSync(EXAMPLES);

function makeTiles(extract: string, folder: string) {
  const config = JSON.parse(readFileSync(`${EXAMPLES}/config-openmaptiles.json`, 'utf8'));
  // Layers with a source need coastline files that tilemaker doesn't ship.
  config.layers = Object.fromEntries(
    Object.entries(config.layers).filter(([, layer]) => !layer.source),
  );
  config.settings.compress = 'none';
  writeFileSync(path.join(folder, 'config.json'), JSON.stringify(config));
  const options = {
    input: extract,
    output: 'tiles',
    config: 'config.json',
    process: `${EXAMPLES}/process-openmaptiles.lua`,
  };
  const flags = Object.entries({ ...options, bbox: BOUNDS.join(',') }).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync('tilemaker', flags, { cwd: folder, stdio: 'pipe' });
}

const layer = (id: string, type: string, from: string, paint: object) => ({
  id,
  type,
  source: 'streets',
  'source-layer': from,
  paint,
});

const styleAt = (origin: string) => ({
  version: 8,
  light: { color: '#FFFFFF', intensity: 0.2 },
  sources: {
    streets: {
      type: 'vector',
      tiles: [`${origin}/{z}/{x}/{y}.pbf`],
      maxzoom: 14,
      bounds: BOUNDS,
      attribution: '© OpenStreetMap contributors',
    },
  },
  layers: [
    { id: 'land', type: 'background', paint: { 'background-color': '#FAF4E8' } },
    layer('green', 'fill', 'landcover', { 'fill-color': '#DDE2C2' }),
    layer('water', 'fill', 'water', { 'fill-color': '#C6D8D6' }),
    layer('streets', 'line', 'transportation', { 'line-color': '#E2D4BB', 'line-width': 2 }),
    {
      ...layer('buildings', 'fill-extrusion', 'building', {
        'fill-extrusion-color': '#EFE4D0',
        'fill-extrusion-height': ['get', 'render_height'],
        'fill-extrusion-base': ['get', 'render_min_height'],
        'fill-extrusion-opacity': 0.85,
      }),
      minzoom: 15,
    },
  ],
});

/** Makes vector tiles of Lower Manhattan, with building heights, and serves them on loopback. */
export async function serveManhattanTiles(referenceData: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'walkday-tiles-'));
  makeTiles(path.resolve(referenceData, 'osm/lower-manhattan.osm.pbf'), folder);
  const server = createServer(async ({ url = '' }, response) => {
    const tile = path.join(folder, 'tiles', url);
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (url === '/style.json') {
      response.end(JSON.stringify(styleAt(origin)));
    } else if (/^(\/\d+){3}\.pbf$/.test(url) && existsSync(tile)) {
      response.end(await readFile(tile));
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    style: styleAt(origin),
    styleUrl: `${origin}/style.json`,
    close() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true });
    },
  };
}
