// The CLI succeeds even when it can't link a library, which then fails only on a phone.
import assert from 'node:assert';
import { loadConfigAsync } from '@react-native-community/cli';
import { nativeLibraries } from './nativeLibraries';

void loadConfigAsync({}).then(({ project, dependencies }) => {
  for (const platform of ['android', 'ios'] as const) {
    assert(project[platform], `The ${platform} project was not found`);
    for (const { name } of nativeLibraries) {
      assert(dependencies[name]?.platforms[platform], `${name} is not linked on ${platform}`);
    }
  }
});
