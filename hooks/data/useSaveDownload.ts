import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../contexts/ToastContext';
import type { Download } from '../../domain/api/endpoint';
import { ApiError } from '../../services/api/ApiError';
import { saveDownload } from '../../services/downloads/saveDownload';

export function useSaveDownload(endpoint: Download, input: object, fileName: string) {
  const { t } = useTranslation();
  const toast = useToast();
  const [isPending, setIsPending] = useState(false);

  async function run() {
    setIsPending(true);
    try {
      const name = await saveDownload(endpoint, input, fileName);
      if (name) toast({ tone: 'success', message: t('common.savedAs', { name }) });
    } catch (error) {
      toast({ tone: 'error', message: error instanceof ApiError ? error.message : t('common.fileNotSaved') });
    }
    setIsPending(false);
  }

  return { run, isPending };
}
