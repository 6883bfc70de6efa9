import { MINUTE_MS } from '../../domain/common/time';
import { fetchDownload } from '../api/callApi';
import type { saveDownload as native } from './saveDownload';

/** A link can't send a token, so the file is fetched first. */
export const saveDownload: typeof native = async (endpoint, input, name) => {
  const href = URL.createObjectURL(await fetchDownload(endpoint, input));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return null;
};
