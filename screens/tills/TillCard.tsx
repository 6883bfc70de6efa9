import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { useScreenSize } from '../../contexts/useScreenSize';
import { EXAMPLES_TO_KNOW } from '../../domain/claims/till';
import type { Till } from '../../domain/claims/tillTeaching';
import type { TimeZone } from '../../domain/common/time';
import { PhotoPreview } from '../review/PhotoPreview';
import { TillBadge } from './TillBadge';

interface TillCardProps {
  till: Till;
  zone: TimeZone;
  onForget: () => void;
}

export function TillCard({ till: { isKnown, examples, specimens, imageKey, lastTaughtAt }, zone, onForget }: TillCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const Pair = useScreenSize().isTextHuge ? Stack : Row;
  const sources = [
    examples > specimens && t('tills.till.claims', { count: examples - specimens }),
    specimens > 0 && t('tills.till.specimens', { count: specimens }),
  ];
  return (
    <Card>
      <Pair gap="md" align="stretch">
        <PhotoPreview imageKey={imageKey} title={t('tills.till.photo')} style={styles.thumbnail} />
        <Stack gap="xs" align="flex-start" style={styles.facts}>
          <TillBadge knownTills={Number(isKnown)} examples={examples} />
          <Text variant="strong">{sources.filter(Boolean).join(', ')}</Text>
          {!isKnown && <Text variant="small">{t('tills.till.missing', { count: EXAMPLES_TO_KNOW - examples })}</Text>}
          <Text variant="small" color="textSecondary">
            {t('tills.till.latest', { date: format.dateIn(lastTaughtAt, zone) })}
          </Text>
          <Button
            variant="text"
            size="small"
            icon="delete-outline"
            label={t('tills.forget.action')}
            onPress={onForget}
            style={styles.forget}
          />
        </Stack>
      </Pair>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  thumbnail: { width: 96, height: 128 },
  facts: { flexShrink: 1 },
  forget: { marginLeft: -spacing.sm, marginBottom: -spacing.sm, marginTop: 'auto' },
}));
