import { readFileSync } from 'node:fs';
import { build } from 'rolldown';

const { dependencies, optionalDependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

// Core is TypeScript source, so it is inlined, with the parts of its libraries that it uses.
const installed = Object.keys({ ...dependencies, ...optionalDependencies }).filter(
  name => name !== '@walkday/core',
);

await build({
  input: { main: 'src/main.ts' },
  platform: 'node',
  external: id => installed.some(name => id === name || id.startsWith(`${name}/`)),
  output: { dir: process.argv[2] ?? 'dist', cleanDir: true, keepNames: true },
});
