/** Images by key. A key starts with its kind (`receipt-…`, `promo-…`), which decides who may see it. */
export interface MediaStore {
  /** Resolves once the image would survive a power cut. */
  put(key: string, image: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | null>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

export function memoryMediaStore(): MediaStore {
  const images = new Map<string, Buffer>();
  return {
    put: async (key, image) => void images.set(key, image),
    get: async key => images.get(key) ?? null,
    remove: async key => void images.delete(key),
    async *keys() {
      yield* images.keys();
    },
  };
}
