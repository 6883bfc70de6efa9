import { HEIC_HEADER_BYTES, isHeic } from '../../domain/common/heic';
import type * as native from './gallery';
import { HeicError } from './HeicError';

/** The image picker's web build throws away a file whose type the system doesn't know, as Windows may not know HEIC. */
function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  // Safari tells nothing to an input that is not in the page.
  document.body.append(input);
  return new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const pickFromGallery: typeof native.pickFromGallery = async () => {
  const file = await chooseFile();
  if (!file) return null;
  // Only Safari opens these.
  if (isHeic(new Uint8Array(await file.slice(0, HEIC_HEADER_BYTES).arrayBuffer()))) {
    (await createImageBitmap(file).catch(() => Promise.reject(new HeicError()))).close();
  }
  return { uri: URL.createObjectURL(file), mimeType: file.type };
};

/** A browser keeps no pick across a reload. */
export const takeInterruptedPick: typeof native.takeInterruptedPick = async () => null;
