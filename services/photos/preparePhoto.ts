import { File } from 'expo-file-system';
import { SaveFormat } from 'expo-image-manipulator';
import type { ReceiptPhoto } from '../reading/types';
import { encodeWithinLimit } from './photoLimits';
import { withSmallCopy } from './withSmallCopy';

/** An upright JPEG within the upload limits, from anything that the system decodes, HEIC included. Rejects on any other file. */
export const preparePhoto = (uri: string): Promise<ReceiptPhoto> =>
  withSmallCopy(uri, async image => {
    let lastTry: File | undefined;
    const jpeg = await encodeWithinLimit(async compress => {
      lastTry?.delete();
      lastTry = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
      return lastTry;
    });
    return { uri: jpeg.uri, width: image.width, height: image.height };
  });
