import { readdirSync, readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import {
  bearingDegrees,
  decodePolyline,
  distanceMeters,
  estimateLeg,
  walkMatrixSchema,
  walkRouteSchema,
  wrapDegrees,
  type LatLon,
} from '@walkday/core';
import { parse } from 'csv-parse/sync';
import { describeWithReferenceData, referencePath } from '../../../core/test/referenceData';
import { startApp, type TestApp } from '../../test/app';
import { startLoopbackServer } from '../../test/loopback-server';
import { MatrixService } from './matrix.service';
import { actorConfig } from './valhalla/actor-config';
import { buildGraph } from './valhalla/build-graph';
import { currentGraph } from './valhalla/graph-store';

const readPairs = (city: string) =>
  parse(readFileSync(referencePath('osm', `pairs-${city}.csv`)), { columns: true, cast: true }).map(
    row => ({
      points: [
        { lat: row.from_lat, lon: row.from_lon },
        { lat: row.to_lat, lon: row.to_lon },
      ],
      meters: row.router_m,
      seconds: row.router_s,
    }),
  );

const CASINO = { lat: 43.7391, lon: 7.4281 };
const PALACE = { lat: 43.7312, lon: 7.4209 };
const AT_SEA = { lat: 43.72, lon: 7.45 };
const CITY_HALL = { lat: 40.7128, lon: -74.006 };
const TRINITY_CHURCH = { lat: 40.7081, lon: -74.012 };
const MIXED = [CASINO, PALACE, AT_SEA, CITY_HALL, TRINITY_CHURCH, CASINO];

const post = async ({ api }: TestApp, path: string, coordinates: LatLon[]) =>
  (await api.post(path).send({ coordinates }).expect(200)).body;

describeWithReferenceData('routing on real streets', () => {
  let server: TestApp;
  const walk = async points => walkRouteSchema.parse(await post(server, '/route/walk', points));
  const matrix = async points =>
    walkMatrixSchema.parse(await post(server, '/route/matrix', points));
  const sights = () => readPairs('monaco').map(({ points }) => points[0]);

  beforeAll(async () => {
    server = await startApp();
    // Built after the start, as a running server must pick up a new graph.
    const extracts = readdirSync(referencePath('osm')).filter(name => name.endsWith('.osm.pbf'));
    buildGraph(
      server.settings.dataDir,
      extracts.map(name => referencePath('osm', name)),
    );
  });
  afterAll(() => server.close());

  test.each(['monaco', 'helsinki-centre'])('agrees with the 200 pairs of %s', async city => {
    const pairs = readPairs(city);
    const disagreeing = [];
    for (const pair of pairs) {
      const [leg] = (await walk(pair.points)).legs;
      // Our minutes are rounded up, and the reference's seconds to the nearest.
      const over = leg.minutes * 60 - pair.seconds;
      if (leg.estimated || over < -1 || over > 60 || Math.abs(leg.meters - pair.meters) > 2) {
        disagreeing.push({ ...pair, minutes: leg.minutes, routedMeters: leg.meters });
      }
    }
    expect(pairs).toHaveLength(200);
    expect(disagreeing).toEqual([]);
  });

  test('a leg runs between its points, with its maneuvers in order along its line', async () => {
    const points = sights().slice(0, 10);
    const { legs, polyline } = await walk(points);
    expect(decodePolyline(polyline)).toEqual(legs.flatMap(leg => decodePolyline(leg.polyline)));
    legs.forEach(({ polyline: shape, maneuvers, meters }, index) => {
      const line = decodePolyline(shape);
      expect(distanceMeters(line[0], points[index])).toBeLessThan(100);
      expect(distanceMeters(line.at(-1), points[index + 1])).toBeLessThan(100);
      expect(line).toEqual(expect.arrayContaining(maneuvers.map(({ lat, lon }) => ({ lat, lon }))));
      const along = maneuvers.map(({ atMeters }) => atMeters);
      expect(along).toEqual([...along].sort((a, b) => a - b));
      expect(maneuvers[0]).toMatchObject({ kind: 'depart', atMeters: 0 });
      expect(maneuvers.at(-1).kind).toBe('arrive');
      expect(Math.abs(along.at(-1) - meters)).toBeLessThanOrEqual(meters * 0.02 + 2);
    });
  });

  test('arrows point the way that the line turns', async () => {
    const { legs } = await walk(sights().slice(0, 30));
    const rightWay = legs.flatMap(({ polyline, maneuvers }) => {
      const line = decodePolyline(polyline);
      return maneuvers
        .filter(({ kind }) => kind === 'left' || kind === 'right')
        .map(turn => {
          const at = line.findIndex(point => distanceMeters(point, turn) === 0);
          const isApart = point => distanceMeters(point, turn) > 8;
          const before = line.slice(0, at).findLast(isApart) ?? line[0];
          const after = line.slice(at).find(isApart) ?? line.at(-1);
          const angle = wrapDegrees(bearingDegrees(turn, after) - bearingDegrees(before, turn));
          return angle > 0 === (turn.kind === 'right');
        });
    });
    expect(rightWay.length).toBeGreaterThan(100);
    // Hairpins and short jogs can read either way.
    expect(rightWay.filter(Boolean).length / rightWay.length).toBeGreaterThan(0.9);
  });

  test('routes 50 points, and the matrix agrees with the legs', async () => {
    const points = sights().slice(0, 50);
    const [{ legs }, { minutes, estimated }] = await Promise.all([walk(points), matrix(points)]);
    expect(estimated.flat()).toEqual(Array(2500).fill(false));
    legs.forEach((leg, from) => {
      expect(Math.abs(leg.minutes - minutes[from][from + 1])).toBeLessThanOrEqual(1);
    });
  });

  test('estimates only the legs that leave the graph or cross an ocean', async () => {
    const { legs } = await walk(MIXED);
    expect(legs.map(leg => leg.estimated)).toEqual([false, true, true, false, true]);
    expect(legs[1]).toEqual(estimateLeg(PALACE, AT_SEA));
  });

  test('estimates only the pairs that leave the graph or cross an ocean', async () => {
    const { estimated } = await matrix(MIXED);
    expect(estimated.map(row => row.map(cell => (cell ? '~' : '.')).join(''))).toEqual([
      '..~~~.',
      '..~~~.',
      '~~.~~~',
      '~~~..~',
      '~~~..~',
      '..~~~.',
    ]);
  });

  test('when overloaded, estimates the matrices that have waited too long', async () => {
    const points = sights().slice(0, 10);
    const answers = Array.from({ length: 20 }, () => server.app.get(MatrixService).matrix(points));
    await answers[0];
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5000);
    const all = await Promise.all(answers).finally(() => clock.mockRestore());
    expect(all[0].estimated[0][1]).toBe(false);
    expect(all.at(-1).estimated[0][1]).toBe(true);
  });

  test('a failed build leaves the last graph in use', async () => {
    expect(() => buildGraph(server.settings.dataDir, [__filename])).toThrow('Cannot build');
    expect((await walk([CASINO, PALACE])).legs[0].estimated).toBe(false);
  });

  test('a Valhalla server gives the same answers as the one in process', async () => {
    // The package has no HTTP server, so this puts the documented one's paths over its engine.
    const { Actor } = await import('@valhallajs/valhallajs');
    const actor = new Actor(actorConfig(currentGraph(server.settings.dataDir)));
    const methods = { '/route': 'route', '/sources_to_targets': 'matrix', '/locate': 'locate' };
    const router = await startLoopbackServer(async (request, response) => {
      const answer = await actor[methods[request.url]](await json(request)).catch(error => {
        response.statusCode = error.httpCode;
        return { error_code: error.code, error: error.message, status_code: error.httpCode };
      });
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(answer));
    });
    const remote = await startApp({ VALHALLA_URL: router.url });
    try {
      expect(await post(remote, '/route/walk', MIXED)).toEqual(await walk(MIXED));
      expect(await post(remote, '/route/matrix', MIXED)).toEqual(await matrix(MIXED));
    } finally {
      await Promise.all([remote.close(), router.close()]);
    }
  });
});
