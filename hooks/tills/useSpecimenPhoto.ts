import { useEffect, useState } from 'react';
import type { Prefill } from '../../domain/claims/reading';
import type { PhotoFile } from '../../repositories/claimPhotos';
import type { KeptPhoto } from '../../repositories/claimRows';
import { dropPhoto, keepPhoto, photoAddress, photoFile } from '../../services/photos/keptPhotos';
import { readReceipt } from '../../services/reading/receiptReading';

export interface SpecimenPhoto extends KeptPhoto {
  uri: string;
  file: PhotoFile;
}

/** The photo of a specimen, which stays on the device only while it is shown. */
export function useSpecimenPhoto() {
  const [photo, setPhoto] = useState<SpecimenPhoto | null>(null);
  useEffect(() => (photo ? () => void dropPhoto(photo) : undefined), [photo]);

  async function take(source: string): Promise<void> {
    const kept = await keepPhoto(source);
    const [uri, file] = await Promise.all([photoAddress(kept.id), photoFile(kept.id)]);
    if (uri && file) setPhoto({ ...kept, uri, file });
  }

  return { photo, take, discard: () => setPhoto(null) };
}

/** Undefined while the photo is being read, and null where this device can't read it. */
export function useSpecimenPrefill(photo: SpecimenPhoto): Prefill | null | undefined {
  const [prefill, setPrefill] = useState<Prefill | null>();
  useEffect(() => void readReceipt(photo, []).then(setPrefill), [photo]);
  return prefill;
}
