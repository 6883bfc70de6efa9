import type { prepareScanner as native } from './prepareScanner';

const OVERRIDES = { locateFile: (file: string) => `/reading/${file}` };

/** The decoder that expo-camera uses in browsers fetches its WebAssembly from a CDN, unless it is given our own copy first. */
export const prepareScanner: typeof native = async () => {
  const { prepareZXingModule, purgeZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true }).catch((error: unknown) => {
    // It would remember the failed download, and Retry could never succeed.
    purgeZXingModule();
    throw error;
  });
};
