import { execFileSync } from 'node:child_process';
import { LINK_SCHEME } from '../../domain/api/auth';
import indonesian from '../../locales/id/system.json';
import { packagePath } from '../../server/platform/paths';

// The native projects' settings after every config plugin has run.
const config = JSON.parse(
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'], {
    cwd: packagePath('.'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  })
);
const { ios, android } = config._internal.modResults;

test('the sign-in page can return to the app', () => {
  expect(config.scheme).toBe(LINK_SCHEME);
});

test('iOS asks only for the camera, photos, location in use and adding to the calendar, in both languages', () => {
  // The development client adds the local network, and takes it out of release builds.
  const asked = Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription');
  expect(asked.sort()).toEqual([
    'NSCalendarsUsageDescription',
    'NSCalendarsWriteOnlyAccessUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(Object.keys(indonesian.ios).sort()).toEqual(asked);
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.infoPlist.UIBackgroundModes).not.toContain('location');
});

test("Android's manifest asks only for the camera and a rough location", () => {
  const entries: { $: Record<string, string> }[] = android.manifest.manifest['uses-permission'];
  const asked = entries
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']!.replace('android.permission.', ''));
  expect(asked.sort()).toEqual(['ACCESS_COARSE_LOCATION', 'CAMERA', 'INTERNET', 'VIBRATE']);
});
