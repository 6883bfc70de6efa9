import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from 'expo-image-picker';
import type { EndpointInput } from '../../domain/api/endpoint';
import { mediaApi } from '../../domain/api/media';
import { i18n } from '../../locales/i18n';
import { callApi } from '../api/callApi';

export type UploadKind = EndpointInput<typeof mediaApi.upload>['body']['kind'];

/** The key of the uploaded image, or null when none was picked. */
export async function uploadFromGallery(kind: UploadKind, onUploadProgress: (fraction: number) => void): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.9,
    // Has iOS hand over a JPEG in place of a HEIC.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => {
    throw new Error(i18n.t('common.image.unreadable'));
  });
  const picked = assets?.[0];
  if (!picked) return null;
  onUploadProgress(0);
  return (await callApi(mediaApi.upload, { body: { kind } }, { image: picked.file ?? { uri: picked.uri }, onUploadProgress })).key;
}
