import { ReadingWorker } from './ReadingWorker';
import type { PrepareReading, ReadReceipt } from './types';

let current: ReadingWorker | undefined;

function liveWorker(): ReadingWorker {
  if (!current || current.hasFailed) current = new ReadingWorker();
  return current;
}

export const prepareReading: PrepareReading = async onProgress => {
  const worker = liveWorker();
  onProgress(worker.progress);
  worker.on('progress', onProgress);
  await worker.settled;
  worker.off('progress', onProgress);
};

export const readReceipt: ReadReceipt = async (photo, tenants) => {
  try {
    const response = await fetch(photo.uri);
    return await liveWorker().read(await response.blob(), tenants);
  } catch {
    return null;
  }
};
