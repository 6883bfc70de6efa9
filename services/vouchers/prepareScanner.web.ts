import type { prepareScanner as native } from './prepareScanner';

/** The decoder that expo-camera uses in browsers fetches its WebAssembly from a CDN, unless it is given our own copy first. */
export const prepareScanner: typeof native = async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: OVERRIDES, fireImmediately: true });
};

const OVERRIDES = { locateFile: (file: string) => `/reading/${file}` };
