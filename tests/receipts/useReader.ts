import type { KnownTenant } from '../../domain/claims/reading';
import type { Engine } from '../../reader/pixels/engine';
import { prefillFromPhoto } from '../../reader/readPhoto';
import { decodePhoto, loadEngine } from '../../server/platform/reading/localReader';
import { startReaderPool } from '../../server/platform/reading/readerPool';

/** The real reader for one test file. Checks go to a reader process built in dist/, as the server's do. */
export function useReader() {
  const pool = startReaderPool({ processes: 1, threads: 1 });
  afterAll(() => pool.close());
  let engine: Engine | undefined;
  return {
    check: pool.check,
    async prefill(photo: Buffer, tenants: KnownTenant[]) {
      engine ??= await loadEngine(1);
      return prefillFromPhoto(engine, (await decodePhoto(photo))!, tenants);
    },
  };
}
