import path from 'node:path';

const folder = process.env.REFERENCE_DATA;

export const referencePath = (...parts: string[]) => path.resolve(folder ?? '', ...parts);

/** Groups the tests that read reference data, and says so when they can't run. */
export function describeWithReferenceData(name: string, tests: () => void) {
  if (folder) {
    describe(name, tests);
  } else {
    process.stderr.write(`Skipped, as REFERENCE_DATA is not set: ${name}\n`);
    test.todo(`${name} (needs REFERENCE_DATA)`);
  }
}
