import { preparePhoto } from '../photos/preparePhoto';
import type { prepareArtwork as native } from './prepareArtwork';

/** Only a photo is made smaller. Anything else may be transparent, and goes to the server as it is. */
export const prepareArtwork: typeof native = async picked => {
  const { uri } = /jpeg|hei[cf]/.test(picked.mimeType ?? '') ? await preparePhoto(picked.uri) : picked;
  return { image: await (await fetch(uri)).blob(), discard: () => URL.revokeObjectURL(uri) };
};
