import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

/** The app's dependencies that bring native code, with their folders. */
export const nativeLibraries = Object.keys(dependencies)
  .filter(name => name !== 'react-native')
  .map(name => ({ name, folder: path.join(__dirname, '../../node_modules', name) }))
  .filter(
    ({ folder }) =>
      existsSync(folder) &&
      readdirSync(folder).some(file => file === 'android' || file.endsWith('.podspec')),
  );
