import TextRecognition from '@react-native-ml-kit/text-recognition';
import { prefillFromMlKit } from './mlKitPrefill';
import type { PrepareReading, ReadReceipt } from './types';

/** ML Kit's model ships inside the app, so there is nothing to download. */
export const prepareReading: PrepareReading = async onProgress => onProgress(1);

export const readReceipt: ReadReceipt = async (photo, tenants) => {
  try {
    // Where ML Kit is not linked, as in Expo Go, this throws instead of rejecting.
    return prefillFromMlKit(await TextRecognition.recognize(photo.uri), photo, tenants);
  } catch {
    return null;
  }
};
