import path from 'node:path';
import { originalPositionFor, type TraceMap } from '@jridgewell/trace-mapping';
import { findMissingApis } from './findMissingApis';
import { HARMLESS_USES } from './harmlessUses';

const REPOSITORY = path.join(__dirname, '../../..');

/** The browser's stand-ins, tests and the server. */
const NOT_FOR_PHONES =
  /^(backend\/|(mobile|core)\/(preview|test|e2e)\/|(mobile|core)\/.*\.test\.|node_modules\/(react-native-web|react-dom|maplibre-gl)\/)/;

const inRepository = (source: string | null) => path.relative(REPOSITORY, source ?? '');

const isHarmless = (file: string, api: string) =>
  HARMLESS_USES.some(
    ({ source, apis }) => file.includes(`node_modules/${source}`) && apis.includes(api),
  );

/** One line for each reason not to ship this bundle. */
export function bundleFaults(code: string, map: TraceMap): string[] {
  const strays = map.sources
    .map(inRepository)
    .filter(file => NOT_FOR_PHONES.test(file))
    .map(file => `${file} doesn't belong in a phone's bundle`);
  const missing = findMissingApis(code).flatMap(use => {
    const { source, line } = originalPositionFor(map, use);
    const file = inRepository(source);
    const place = source ? `${file}:${line}` : `Line ${use.line} of the bundle`;
    return isHarmless(file, use.api) ? [] : `${place} uses ${use.api}, which Hermes lacks`;
  });
  return [...strays, ...missing];
}
