import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';
import english from './locales/en/system.json';

const APP_ID = 'id.mallloyalty.app';
const BLUE = '#1976D2';
const ICON = './assets/icon.png';
const MARK = './assets/icon-foreground.png';

const prompts = english.ios;
const cameraPermission = prompts.NSCameraUsageDescription;

const config: ExpoConfig = {
  name: 'Mall Loyalty',
  slug: 'mall-loyalty',
  version: '0.1.0',
  scheme: 'mallloyalty',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: ICON,
  ios: { bundleIdentifier: APP_ID, supportsTablet: true, infoPlist: { CFBundleLocalizations: ['en', 'id'] } },
  locales: { id: './locales/id/system.json' },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: BLUE },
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
    ].map(name => `android.permission.${name}`),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    // iOS 27 ends an app at launch unless it has adopted the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: MARK, imageWidth: 200, backgroundColor: BLUE }],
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
    ['expo-notifications', { icon: MARK, color: BLUE }],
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
