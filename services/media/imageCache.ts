import { Image } from 'expo-image';

const kept = new Set<string>();

export const isImageKept = (url: string) => kept.has(url);

/** Stores a public image for when there is no signal. */
export async function keepImage(url: string): Promise<void> {
  if (await Image.prefetch(url, 'disk')) kept.add(url);
}

/** The library can't remove one image alone. What was kept is fetched again by the next `keepMallOffline`. */
export async function clearImageCache(): Promise<void> {
  await Image.clearDiskCache();
  kept.clear();
}
