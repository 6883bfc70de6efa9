import { MINUTE_MS } from '../../domain/common/time';
import { fetchCsv } from '../api/callApi';
import type { saveCsv as native } from './saveCsv';

/** A link can't send a token, so the file is fetched first. */
export const saveCsv: typeof native = async (endpoint, input, name) => {
  const href = URL.createObjectURL(await fetchCsv(endpoint, input));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
  return null;
};
