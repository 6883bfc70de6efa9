import { useEffect } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { i18n } from '../../locales/i18n';
import { appRelease } from '../../services/offline/appRelease';

/** Offers a new release and never forces it, since a form may be half filled. */
export function useNewRelease(): void {
  const toast = useToast();
  useEffect(
    () =>
      appRelease.onNewer(start =>
        toast({ tone: 'info', message: i18n.t('common.release.ready'), action: { label: i18n.t('common.release.start'), onPress: start } })
      ),
    [toast]
  );
}
