// Runs a command from source as one cached file: loading its hundreds of modules one by one takes
// far longer than its work. Usage: node run-bundled.js src/cli/NAME.ts
import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const here = path.dirname(fileURLToPath(import.meta.url));
const [entry] = process.argv.splice(2, 1);
const bundle = path.join(here, '.cache', `${path.basename(entry, '.ts')}.mjs`);

const changedAt = file => statSync(file, { throwIfNoEntry: false })?.ctimeMs ?? 0;
const filesIn = folder =>
  readdirSync(path.join(here, folder), { recursive: true }).map(name => `${folder}/${name}`);

const builtAt = changedAt(bundle);
const sources = ['../package-lock.json', ...filesIn('src'), ...filesIn('../core/src')];
if (sources.some(file => changedAt(path.join(here, file)) >= builtAt)) {
  const { build } = await import('rolldown');
  const { output } = await build({
    input: path.join(here, entry),
    platform: 'node',
    write: false,
    output: { codeSplitting: false },
  });
  // Renamed into place, so that runs started together never load half a file.
  mkdirSync(path.dirname(bundle), { recursive: true });
  writeFileSync(`${bundle}.${process.pid}`, output[0].code);
  renameSync(`${bundle}.${process.pid}`, bundle);
}
await import(pathToFileURL(bundle));
