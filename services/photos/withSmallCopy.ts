import type { ImageRef as DecodedImage } from 'expo-image';
import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';
import { loosePhotos } from '../../repositories/loosePhotos';
import { sizeWithinLimit } from './photoLimits';

/** Hands `save` the picture upright and within the size limit. It takes the source over: a file in the cache is gone afterwards. */
export async function withSmallCopy<Saved>(source: string | DecodedImage, save: (image: ImageRef) => Promise<Saved>): Promise<Saved> {
  const context = ImageManipulator.manipulate(source);
  // Decoded photos take tens of megabytes that the garbage collector does not see.
  const held: { release: () => void }[] = [context];
  try {
    // The size is measured after decoding, which applies the EXIF orientation.
    const upright = await context.renderAsync();
    held.push(upright);
    const image = await context.resize(sizeWithinLimit(upright)).renderAsync();
    held.push(image);
    return await save(image);
  } finally {
    held.forEach(object => object.release());
    if (typeof source === 'string') loosePhotos.remove(source);
    else source.release();
  }
}
