import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ReceiptPhoto } from '../reading/types';
import { encodeWithinLimit, sizeWithinLimit } from './photoLimits';

/** An upright JPEG within the upload limits, from anything that the system decodes, HEIC included. Rejects on any other file. */
export async function preparePhoto(uri: string): Promise<ReceiptPhoto> {
  const context = ImageManipulator.manipulate(uri);
  // Decoded photos take tens of megabytes that the garbage collector does not see.
  const held: { release: () => void }[] = [context];
  try {
    // The size is measured after decoding, which applies the EXIF orientation.
    const upright = await context.renderAsync();
    held.push(upright);
    const size = sizeWithinLimit(upright);
    const image = await context.resize(size).renderAsync();
    held.push(image);
    const jpeg = await encodeWithinLimit(async compress => {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      return new File(saved.uri);
    });
    return { uri: jpeg.uri, ...size };
  } finally {
    held.forEach(object => object.release());
  }
}
