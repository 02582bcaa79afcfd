// Checks the unminified bundles named as arguments, each with its source map beside it.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { TraceMap } from '@jridgewell/trace-mapping';
import { version } from 'hermes-compiler/package.json';
import { bundleFaults } from './bundleFaults';
import { HERMES_VERSION } from './hermesApis';

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

if (version !== HERMES_VERSION) {
  fail(
    `Hermes is now ${version}. Compare hermesApis.ts with its source, and set the version there.`,
  );
}
for (const bundle of process.argv.slice(2)) {
  const map = new TraceMap(readFileSync(`${bundle}.map`, 'utf8'));
  for (const fault of bundleFaults(readFileSync(bundle, 'utf8'), map)) {
    fail(`${path.basename(bundle)}: ${fault}`);
  }
}
