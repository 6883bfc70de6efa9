import { launchImageLibraryAsync } from 'expo-image-picker';
import type * as native from './gallery';

export const pickFromGallery: typeof native.pickFromGallery = async () =>
  (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0] ?? null;

/** A browser keeps no pick across a reload. */
export const takeInterruptedPick: typeof native.takeInterruptedPick = async () => null;
