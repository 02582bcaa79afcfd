import path from 'node:path';

/** A path as its typist meant it: `npm run SCRIPT` moves to the repository's root first. */
export function typedPath(file: string, script: string): string {
  const { npm_lifecycle_event: running, INIT_CWD: calledFrom = '' } = process.env;
  return running === script ? path.resolve(calledFrom, file) : file;
}
