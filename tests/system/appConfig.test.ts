import { existsSync, readFileSync } from 'node:fs';
import { devDependencies } from '../../package.json';
import { OTHER_BRAND, RebrandedProject } from '../support/otherBrand';

const plist: { parse(xml: string): Record<string, unknown> } = require('@expo/plist').default;

const SOURCES = ['app.config.ts', 'scripts/readBrand.ts', 'domain/brand', 'locales/en/system.json', 'locales/id/system.json'];
const ANDROID_MANIFEST = 'src/main/AndroidManifest.xml';
const IOS = 'KenangaKKClub';

// The native projects as a mall's build gets them. Writing them needs no native SDK.
const project = new RebrandedProject();
const read = (path: string) => readFileSync(project.pathOf(path), 'utf8');
const infoPlist = () => plist.parse(read(`ios/${IOS}/Info.plist`));
const manifest = () => read(`android/app/${ANDROID_MANIFEST}`);

beforeAll(async () => {
  await project.fill({ copied: SOURCES });
  const env = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: 'https://club.example/' };
  await project.runNode(['node_modules/expo/bin/cli', 'prebuild', '--no-install'], env);
});
afterAll(project.remove);

test("both have the brand's name, id and colour", () => {
  expect(infoPlist().CFBundleDisplayName).toBe(OTHER_BRAND.name);
  expect(read(`ios/${IOS}.xcodeproj/project.pbxproj`)).toContain(OTHER_BRAND.appId);
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/"app_name">Kenanga /);
  expect(read('android/app/src/main/res/values/colors.xml')).toContain(OTHER_BRAND.logo.background);
  expect(read('android/app/build.gradle')).toContain(`applicationId '${OTHER_BRAND.appId}'`);
});

test('the sign-in page can return to the app', () => {
  expect(infoPlist().CFBundleURLTypes).toContainEqual({ CFBundleURLSchemes: expect.arrayContaining([OTHER_BRAND.linkScheme]) });
  expect(manifest()).toContain(`<data android:scheme="${OTHER_BRAND.linkScheme}"/>`);
});

describe('iOS', () => {
  test("starts in a scene, whose delegate gets React Native from the app's", () => {
    expect(infoPlist().UIApplicationSceneManifest).toMatchObject({
      UISceneConfigurations: { UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }] },
    });
    const appDelegate = read(`ios/${IOS}/AppDelegate.swift`);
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
    expect(read(`ios/${IOS}/Supporting/id.lproj/InfoPlist.strings`).match(/^\w+/gm)?.sort()).toEqual(explained);
  });

  test("needs no entitlement but for its server's links, and runs only its own check in the background", () => {
    expect(plist.parse(read(`ios/${IOS}/${IOS}.entitlements`))).toEqual({
      'com.apple.developer.associated-domains': ['applinks:club.example'],
    });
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
    const all = [manifest(), ...libraries.filter(path => existsSync(project.pathOf(path))).map(read)].flatMap(permissionsIn);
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

  test("asks to open its server's links to screens", () => {
    expect(manifest()).toMatch(
      /autoVerify="true"[^>]*>\s*<action[^>]*>\s*<data android:scheme="https" android:host="club.example" android:pathPrefix="\/app\/"/
    );
  });

  test('keeps its data out of backups, takes links in its one activity, and changes theme without restarting it', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:launchMode="singleTask"');
    expect(manifest()).toMatch(/android:configChanges="[^"]*\buiMode\b/);
  });
});
