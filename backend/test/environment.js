import { createRequire } from 'node:module';
import { TestEnvironment } from 'jest-environment-node';

/** Lends the tests Node's own `require`, for packages that Jest's sandbox can't load. */
export default class BackendEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.requireOutsideJest = createRequire(import.meta.url);
  }
}
