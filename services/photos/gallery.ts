import { Image } from 'expo-image';
import { SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import { IMAGE_LONG_EDGE } from '../../domain/api/media';
import { jsonStorage } from '../../repositories/jsonStorage';
import { loosePhotos } from '../../repositories/loosePhotos';
import { log } from '../../utils/log';
import { clearImageCache } from '../media/imageCache';
import { withSmallCopy } from './withSmallCopy';

export type Picked = Pick<ImagePickerAsset, 'uri' | 'mimeType'>;

/** The image manipulator decodes every pixel, at four bytes each. This lets a 16-megapixel camera's photos through. */
const MAX_DECODED_PIXELS = 17_000_000;
const CLAIMANT_KEY = 'picking-receipt-for';

/** expo-image decodes straight to a smaller size, but always writes what it loads to its cache, so it is kept for the huge ones. */
async function shrunkIfHuge({ uri, mimeType, width, height }: ImagePickerAsset): Promise<Picked> {
  if (width * height <= MAX_DECODED_PIXELS) return { uri, mimeType };
  try {
    const small = await Image.loadAsync(uri, { maxWidth: IMAGE_LONG_EDGE, maxHeight: IMAGE_LONG_EDGE });
    return { uri: (await withSmallCopy(small, image => image.saveAsync({ format: SaveFormat.PNG }))).uri, mimeType };
  } finally {
    loosePhotos.remove(uri);
    await clearImageCache();
  }
}

const warn = (error: unknown) => log.warn('The pick could not be noted', error);

/** Null when nothing was chosen. The system's picker needs no permission. A pick for a member's claim outlives the app. */
export async function pickFromGallery(claimantId: string | null = null): Promise<Picked | null> {
  await jsonStorage.write(CLAIMANT_KEY, claimantId).catch(warn);
  try {
    // At any lower quality the picker itself decodes the whole photo.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
    return assets?.[0] ? await shrunkIfHuge(assets[0]) : null;
  } finally {
    await jsonStorage.remove(CLAIMANT_KEY).catch(warn);
  }
}

/** The receipt that this member was choosing when Android ended the app behind the picker. */
export async function takeInterruptedPick(memberId: string): Promise<Picked | null> {
  if ((await jsonStorage.read<string>(CLAIMANT_KEY)) !== memberId) return null;
  await jsonStorage.remove(CLAIMANT_KEY);
  const result = await getPendingResultAsync();
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? shrunkIfHuge(asset) : null;
}
