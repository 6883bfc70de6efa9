import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';

interface NoCameraProps {
  status: 'denied' | 'blocked' | 'unavailable';
  isBusy: boolean;
  onGallery: () => void;
  onTryAgain: () => void;
  /** More ways on, under the gallery's button. */
  children: ReactNode;
}

/** The gallery remains, with a way to get the camera back. */
export function NoCamera({ status, isBusy, onGallery, onTryAgain, children }: NoCameraProps) {
  const { t } = useTranslation();
  const isRefused = status !== 'unavailable';
  const reason = !isRefused ? 'unavailable' : Platform.OS === 'web' ? 'deniedInBrowser' : status;
  const footer = (
    <>
      <Button icon="photo-library" label={t('claims.camera.fromGallery')} isLoading={isBusy} onPress={onGallery} />
      {status === 'blocked' ? (
        <Button variant="secondary" icon="settings" label={t('common.openSettings')} onPress={() => void Linking.openSettings()} />
      ) : (
        <Button variant="secondary" icon="photo-camera" label={t('claims.camera.tryAgain')} onPress={onTryAgain} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      <Stack justify="center" gap="sm" style={FILLS}>
        <EmptyState
          icon="no-photography"
          tone="neutral"
          title={t(isRefused ? 'claims.camera.offTitle' : 'claims.camera.missingTitle')}
          message={t(`claims.camera.${reason}`)}
        />
        {children}
      </Stack>
    </Screen>
  );
}

const FILLS = { flexGrow: 1 };
