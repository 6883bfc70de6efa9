import type { EndpointInput } from '../../domain/api/endpoint';
import { mediaApi } from '../../domain/api/media';
import { i18n } from '../../locales/i18n';
import { callOnce } from '../api/callOnce';
import { pickFromGallery } from '../photos/gallery';
import { HeicError } from '../photos/HeicError';
import { prepareArtwork } from './prepareArtwork';

export type UploadKind = EndpointInput<typeof mediaApi.upload>['body']['kind'];

function failAsUnreadable(cause: unknown): never {
  throw cause instanceof HeicError ? cause : new Error(i18n.t('common.image.unreadable'));
}

/** The key of the uploaded image, or null when none was picked. */
export async function uploadFromGallery(kind: UploadKind, onUploadProgress: (fraction: number) => void): Promise<string | null> {
  const picked = await pickFromGallery().catch(failAsUnreadable);
  if (!picked) return null;
  onUploadProgress(0);
  const { image, discard } = await prepareArtwork(picked).catch(failAsUnreadable);
  return (await callOnce(mediaApi.upload, { body: { kind } }, { image, onUploadProgress }).finally(discard)).key;
}
