import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Resolves with the function that undoes it. Android brightens only the app's window, and iOS the whole phone. */
export async function brighten(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}
