export interface ImageAddress {
  uri: string;
  headers?: Record<string, string>;
}

/** Calls back with an address that an image view can load, or null when there is none. Returns the function that frees it. */
export function openPrivateImage(url: string, token: string, onOpen: (source: ImageAddress | null) => void): () => void {
  onOpen({ uri: url, headers: { Authorization: `Bearer ${token}` } });
  return () => undefined;
}
