import { SaveFormat } from 'expo-image-manipulator';
import type { PhotoFile } from '../../repositories/claimPhotos';
import { loosePhotos } from '../../repositories/loosePhotos';
import type { Picked } from '../photos/gallery';
import { preparePhoto } from '../photos/preparePhoto';
import { withSmallCopy } from '../photos/withSmallCopy';

const MAY_BE_TRANSPARENT = /png|webp|gif/;

/** A picked image at the size that the server keeps, which lasts until it is discarded. */
export async function prepareArtwork({ uri, mimeType = '' }: Picked): Promise<{ image: PhotoFile; discard: () => void }> {
  const small = MAY_BE_TRANSPARENT.test(mimeType)
    ? await withSmallCopy(uri, image => image.saveAsync({ format: SaveFormat.PNG }))
    : await preparePhoto(uri);
  return { image: { uri: small.uri }, discard: () => loosePhotos.remove(small.uri) };
}
