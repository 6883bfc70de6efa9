import axios from 'axios';
import type { openPrivateImage as native } from './privateImage';

/** An img element can't send a token, so the image is fetched into memory. */
export const openPrivateImage: typeof native = (url, token, onOpen) => {
  const closing = new AbortController();
  axios.get<Blob>(url, { headers: { Authorization: `Bearer ${token}` }, responseType: 'blob', signal: closing.signal }).then(
    ({ data }) => {
      const uri = URL.createObjectURL(data);
      closing.signal.addEventListener('abort', () => URL.revokeObjectURL(uri));
      onOpen({ uri });
    },
    () => closing.signal.aborted || onOpen(null)
  );
  return () => closing.abort();
};
