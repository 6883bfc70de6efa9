import { createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import type { claimPhotos as native } from './claimPhotos';

let opened: UseStore | undefined;
const store = () => (opened ??= createStore('claim-photos', 'photos'));
const addresses = new Map<string, string>();

// Kept as bytes, because Safari's private windows refuse to store a Blob.
async function open(id: string): Promise<Blob | null> {
  const bytes = await get<ArrayBuffer>(id, store());
  return bytes ? new Blob([bytes], { type: 'image/jpeg' }) : null;
}

export const claimPhotos: typeof native = {
  async keep(id, uri) {
    await set(id, await (await fetch(uri)).arrayBuffer(), store());
    addresses.set(id, uri);
  },

  async address(id) {
    const photo = addresses.has(id) ? null : await open(id);
    if (photo && !addresses.has(id)) addresses.set(id, URL.createObjectURL(photo));
    return addresses.get(id) ?? null;
  },

  open,

  async remove(id) {
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
    await del(id, store());
  },

  ids: () => keys<string>(store()),
};
