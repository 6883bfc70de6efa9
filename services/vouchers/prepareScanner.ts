/** A phone's QR decoder is part of the app. */
export async function prepareScanner(): Promise<void> {}
