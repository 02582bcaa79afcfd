import root from '../../package.json';
import backend from '../package.json';

// The root is the package that gets installed, and npm installs no workspace's dependencies with it.
test("the root package lists exactly the backend's dependencies", () => {
  expect({ ...root.dependencies, '@walkday/core': '*' }).toEqual(backend.dependencies);
  expect(root.optionalDependencies).toEqual(backend.optionalDependencies);
  expect(root.version).toBe(backend.version);
});
