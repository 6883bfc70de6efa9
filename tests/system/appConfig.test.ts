import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LINK_SCHEME } from '../../domain/api/auth';
import { devDependencies } from '../../package.json';
import { packagePath } from '../../server/platform/paths';

const plist: { parse(xml: string): Record<string, unknown> } = require('@expo/plist').default;

const SOURCES = ['app.config.ts', 'package.json', 'assets', 'locales/en/system.json', 'locales/id/system.json'];
const ANDROID_MANIFEST = 'src/main/AndroidManifest.xml';

// The native projects as a build gets them. Writing them needs no native SDK.
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const infoPlist = () => plist.parse(read('ios/MallLoyalty/Info.plist'));
const manifest = () => read(`android/app/${ANDROID_MANIFEST}`);

beforeAll(async () => {
  for (const source of SOURCES) cpSync(packagePath(source), join(project, source), { recursive: true });
  symlinkSync(packagePath('node_modules'), join(project, 'node_modules'));
  await promisify(execFile)(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});
afterAll(() => rmSync(project, { recursive: true }));

test('the sign-in page can return to the app', () => {
  expect(infoPlist().CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: expect.arrayContaining([LINK_SCHEME]) });
  expect(manifest()).toContain(`<data android:scheme="${LINK_SCHEME}"/>`);
});

describe('iOS', () => {
  test("starts in a scene, whose delegate gets React Native from the app's", () => {
    expect(infoPlist().UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }] },
    });
    const appDelegate = read('ios/MallLoyalty/AppDelegate.swift');
    expect(appDelegate).toContain('ExpoReactNativeFactoryProvider');
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('explains the camera, photos, location in use, the motion API that comes with it and the calendar, in both languages', () => {
    // The development client adds the local network, and takes it out of release builds.
    const explained = Object.keys(infoPlist()).filter(key => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription');
    expect(explained.sort()).toEqual([
      'NSCalendarsUsageDescription',
      'NSCalendarsWriteOnlyAccessUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(read('ios/MallLoyalty/Supporting/id.lproj/InfoPlist.strings').match(/^\w+/gm)?.sort()).toEqual(explained);
  });

  test('needs no entitlement, and runs only its own check in the background', () => {
    expect(plist.parse(read('ios/MallLoyalty/MallLoyalty.entitlements'))).toEqual({});
    expect(infoPlist().UIBackgroundModes).toEqual(['fetch', 'processing']);
  });
});

describe('Android', () => {
  const permissionsIn = (xml: string) =>
    [...xml.matchAll(/<uses-permission[^>]*"android\.permission\.(\w+)"[^>]*>/g)].map(([tag, name]) => ({
      name,
      isRemoved: tag.includes('tools:node="remove"'),
    }));

  test("asks only for the camera, a rough location and notifications, once the libraries' manifests are merged in", () => {
    const libraries = Object.keys(devDependencies).map(name => `node_modules/${name}/android/${ANDROID_MANIFEST}`);
    const all = [manifest(), ...libraries.filter(path => existsSync(join(project, path))).map(read)].flatMap(permissionsIn);
    const kept = all.filter(({ name }) => !all.some(other => other.name === name && other.isRemoved));
    expect([...new Set(kept.map(({ name }) => name))].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('keeps its data out of backups, takes links in its one activity, and changes theme without restarting it', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:launchMode="singleTask"');
    expect(manifest()).toMatch(/android:configChanges="[^"]*\buiMode\b/);
  });
});
