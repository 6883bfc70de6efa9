// Import this first: it replaces the native modules under the app's API client and claim storage.
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:0';

jest.mock('react-native', () => ({ Platform: { OS: 'android' }, AppState: { addEventListener: () => undefined } }));
jest.mock('@react-native-community/netinfo', () => ({ configure: () => undefined, addEventListener: () => undefined }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => ({}));
jest.mock('../../../utils/log', () => ({ log: { warn: () => undefined } }));
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));

export {};
