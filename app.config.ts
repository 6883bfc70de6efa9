// Expo compiles this file alone, and tsx what it imports.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import english from './locales/en/system.json';
import { readBrand } from './scripts/readBrand';

const { name, appId, linkScheme, appleTeamId, androidCertificates, colors, logo } = readBrand();

// A poster's link opens the app once the server vouches for this build, which takes the store's identities.
const linkHost = /^https:\/\/([^/:]+)\/*$/.exec(process.env.EXPO_PUBLIC_API_URL ?? '')?.[1];
const iosLinks = linkHost && appleTeamId ? [`applinks:${linkHost}`] : undefined;
const androidLinks = linkHost && androidCertificates.length > 0 ? [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }] : [];

const prompts = english.ios;
const cameraPermission = prompts.NSCameraUsageDescription;

const config: ExpoConfig = {
  name,
  slug: linkScheme,
  version: '0.1.0',
  scheme: linkScheme,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: logo.icon,
  ios: {
    bundleIdentifier: appId,
    appleTeamId: appleTeamId ?? undefined,
    associatedDomains: iosLinks,
    supportsTablet: true,
    infoPlist: { CFBundleLocalizations: ['en', 'id'] },
  },
  locales: { id: './locales/id/system.json' },
  android: {
    package: appId,
    intentFilters: androidLinks.map(data => ({ action: 'VIEW', autoVerify: true, data, category: ['BROWSABLE', 'DEFAULT'] })),
    adaptiveIcon: { foregroundImage: logo.mark, backgroundColor: logo.background },
    // Queued receipts and cached vouchers stay on this phone.
    allowBackup: false,
    // The system's photo picker and calendar form need no permission, nor does brightening the app's own window.
    // A rough position is enough to sort malls.
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map(permission => `android.permission.${permission}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    // iOS 27 ends an app at launch unless it has adopted the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: logo.mark, imageWidth: 200, backgroundColor: logo.background }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { photosPermission: prompts.NSPhotoLibraryUsageDescription, cameraPermission, microphonePermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown. The library links the motion API, and the App Store refuses an upload that doesn't explain it.
        motionUsagePermission: prompts.NSMotionUsageDescription,
      },
    ],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: prompts.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: prompts.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: logo.mark, color: colors.light.primary }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
};

// Notifications are raised on the phone, so the push entitlement that expo-notifications adds would go unused.
export default withEntitlementsPlist(config, mod => {
  delete mod.modResults['aps-environment'];
  return mod;
});
