import { encodeWithinLimit, sizeWithinLimit } from './photoLimits';
import type { preparePhoto as native } from './preparePhoto';

/** The image manipulator's web build resamples in JavaScript and encodes a full-size PNG on the way, which freezes the page. */
export const preparePhoto: typeof native = async uri => {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  const upright = await createImageBitmap(file);
  const size = sizeWithinLimit(upright);
  const canvas = new OffscreenCanvas(size.width, size.height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');

  // JPEG has no transparency, and would turn the page of a digital receipt black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, size.width, size.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, size.width, size.height);
  upright.close();

  const jpeg = await encodeWithinLimit(quality => canvas.convertToBlob({ type: 'image/jpeg', quality }));
  return { uri: URL.createObjectURL(jpeg), ...size };
};
