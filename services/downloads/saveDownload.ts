import dayjs from 'dayjs';
import { Directory, File, Paths } from 'expo-file-system';
import { type Download, typeOfDownload } from '../../domain/api/endpoint';
import { currentLanguage } from '../../locales/i18n';
import { ApiError } from '../api/ApiError';
import { baseUrl } from '../api/baseUrl';
import { pathFor } from '../api/callApi';
import { session } from '../session/session';

// The native module tells these apart only in its errors' words.
const WAS_CANCELLED = /cancel/i;
const WAS_ANSWERED = /status/i;
const WAS_LATE = /timeout|timed out/i;

/** Resolves with the file's name where the device doesn't show it by itself. A phone saves in a folder that its user picks. */
export async function saveDownload(endpoint: Download, input: object, name: string): Promise<string | null> {
  const folder = await Directory.pickDirectoryAsync().catch((error: Error) =>
    WAS_CANCELLED.test(error.message) ? null : Promise.reject(error)
  );
  if (!folder) return null;
  // The time keeps it from replacing an earlier download. It goes by way of the cache, so that half a file never reaches the folder.
  const file = new File(Paths.cache, name.replace(/\.\w+$/, `_${dayjs().format('HHmmss')}$&`));
  const headers = {
    Accept: typeOfDownload(endpoint),
    'Accept-Language': currentLanguage(),
    Authorization: `Bearer ${session.getState().token}`,
  };
  try {
    await File.downloadFileAsync(baseUrl() + pathFor(endpoint, input), file, { headers, idempotent: true }).catch((error: Error) => {
      throw new ApiError(WAS_ANSWERED.test(error.message) ? 'server' : WAS_LATE.test(error.message) ? 'timeout' : 'offline');
    });
    await file.copy(folder);
    return file.name;
  } finally {
    if (file.exists) file.delete();
  }
}
