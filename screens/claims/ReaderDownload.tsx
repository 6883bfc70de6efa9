import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/** A browser fetches the reader's models the first time that it scans. */
export function ReaderDownload({ progress, isOverPicture }: { progress: number; isOverPicture?: boolean }) {
  const { t } = useTranslation();
  const label = t('claims.camera.downloading', { percent: Math.floor(progress * 100) });
  return (
    <Stack gap="xs">
      <Text variant="caption" color={isOverPicture ? 'white' : 'textSecondary'} align={isOverPicture ? 'center' : undefined}>
        {label}
      </Text>
      <ProgressBar value={progress} label={label} color={isOverPicture ? 'white' : 'primary'} />
    </Stack>
  );
}
