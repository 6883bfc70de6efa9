import { launchImageLibraryAsync } from 'expo-image-picker';

/** Null when nothing was chosen. The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  return assets?.[0]?.uri ?? null;
}
