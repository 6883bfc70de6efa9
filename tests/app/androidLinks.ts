import { DeviceEventEmitter } from 'react-native';

/**
 * Links as Android delivers them. Expo's module keeps the latest (LinkingReactActivityLifecycleListener.kt), and React Native raises an
 * event only while its JavaScript runs (ReactHostImpl.onNewIntent). Use `expoLinking` as the mock of expo-linking.
 */
let latest: string | null = null;

export const expoLinking = {
  getLinkingURL: () => latest,
  clearInitialURL: () => void (latest = null),
  addEventListener: (type: 'url', listener: (event: { url: string }) => void) => DeviceEventEmitter.addListener(type, listener),
};

/** A link that revives an app which the system had ended. */
export const startByLink = (url: string) => void (latest = url);

export function openLink(url: string): void {
  latest = url;
  DeviceEventEmitter.emit('url', { url });
}
