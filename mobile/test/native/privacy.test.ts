import { readdirSync } from 'node:fs';
import { nativeLibraries } from '../../scripts/nativeLibraries';
import { captures, readPlist, readText } from './projectFiles';

const privacy = readPlist('ios/Walkday/PrivacyInfo.xcprivacy');

const TRACKERS =
  /admob|adjust\b|amplitude|analytics|appcenter|applovin|appsflyer|branch\b|braze|bugsnag|clevertap|crashlytics|datadog|fbsdk|firebase|flurry|idfa|kochava|logrocket|mixpanel|mobile-ads|newrelic|onesignal|play-services-(ads|measurement)|posthog|scarf|segment\/|sentry|smartlook|telemetry|tracking-transparency|uxcam/i;

/** Apple wants a reason for each of these. */
const REQUIRED_REASON_CALLS = {
  ActiveKeyboards: /activeInputModes/,
  DiskSpace: /systemFreeSize|NSFileSystemFreeSize|volumeAvailableCapacity|\bstatv?fs\(/i,
  FileTimestamp: /modificationDate|NSFileCreationDate|\.creationDate|\b[fl]?stat\(/i,
  SystemBootTime: /systemUptime|mach_absolute_time/,
  UserDefaults: /UserDefaults/,
};

const filesIn = (folder: string, pattern: RegExp) =>
  readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && pattern.test(entry.name))
    .map(entry => `${entry.parentPath}/${entry.name}`);

/** All that the app's dependencies pull in, as npm resolves it. */
function appPackages(): string[] {
  const { packages } = JSON.parse(readText('../package-lock.json'));
  const resolve = (from: string, name: string) => {
    const folder = `${from && `${from}/`}node_modules/${name}`;
    if (from && !packages[folder]) {
      return resolve(from.slice(0, Math.max(0, from.lastIndexOf('/node_modules/'))), name);
    }
    return packages[folder].link ? packages[folder].resolved : folder;
  };
  const found = new Set(['mobile']);
  for (const folder of found) {
    Object.keys(packages[folder].dependencies ?? {}).forEach(name =>
      found.add(resolve(folder, name)),
    );
  }
  return [...found];
}

it('declares no tracking, and only the optional account as collected', () => {
  const account = (type: string) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  });
  expect(privacy).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [account('EmailAddress'), account('UserID')],
  });
});

it('depends on no advertising or tracking package, however indirectly', () => {
  const packages = appPackages();
  expect(packages).toEqual(expect.arrayContaining(['core', 'node_modules/immer']));
  expect(packages.filter(name => TRACKERS.test(name))).toEqual([]);
});

describe.each(nativeLibraries)('$name', ({ folder }) => {
  it('pulls in no advertising or tracking SDK, and declares no tracking', () => {
    const dependencies = filesIn(folder, /^build\.gradle|\.podspec$/).flatMap(file =>
      captures(readText(file), /(?:\bimplementation|\bapi|\.dependency)[ (](.+)/g),
    );
    expect(dependencies.filter(name => TRACKERS.test(name))).toEqual([]);
    expect(
      filesIn(folder, /\.xcprivacy$/).filter(file => readPlist(file).NSPrivacyTracking),
    ).toEqual([]);
  });

  it('calls no API that the privacy manifest lacks a reason for', () => {
    const source = filesIn(folder, /\.(mm?|swift)$/)
      .map(readText)
      .join('\n');
    const declared = privacy.NSPrivacyAccessedAPITypes.map(api => api.NSPrivacyAccessedAPIType);
    const undeclared = Object.entries(REQUIRED_REASON_CALLS)
      .filter(([, call]) => call.test(source))
      .filter(([category]) => !declared.includes(`NSPrivacyAccessedAPICategory${category}`));
    expect(undeclared).toEqual([]);
  });
});

it('keeps signing keys out of git', () => {
  expect(readText('.gitignore').split('\n')).toEqual(
    expect.arrayContaining(['*.keystore', '*.jks', '*.p12', '*.mobileprovision']),
  );
  expect(readText('.gitignore')).not.toMatch(/^!/m);
});
