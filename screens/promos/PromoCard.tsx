import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { useScreenSize } from '../../contexts/useScreenSize';
import type { Promo } from '../../domain/promos/promo';
import { useMallsOf } from '../../hooks/malls/useMallsOf';
import { PromoArtwork } from './PromoArtwork';
import { PromoBadges } from './PromoBadges';

interface PromoCardProps {
  promo: Promo;
  now: Date;
  onPress: () => void;
  /** In a carousel. Without it the card fills its row. */
  width?: number;
}

export function PromoCard({ promo, now, onPress, width }: PromoCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { names, zone, isElsewhere } = useMallsOf(promo.mallIds);
  const isSideBySide = useScreenSize().isRoomy && !width;
  const subject = promo.tenant?.name ?? (promo.category && t(`common.category.${promo.category}`));
  const place = [subject, (isElsewhere || !subject) && names].filter(Boolean).join(' · ');
  return (
    <Card isFlush onPress={onPress} style={[{ width }, isSideBySide && styles.sideBySide]}>
      <PromoArtwork promo={promo} style={isSideBySide && styles.thumbnail} />
      <Stack gap="sm" grow={isSideBySide} style={styles.text}>
        <Stack gap="none">
          <Text variant="strong" numberOfLines={3}>
            {promo.title}
          </Text>
          <Text variant="small" color="textSecondary">
            {place} · {t('promos.until', { date: format.dateIn(promo.endsAt, zone, 'D MMM').replace(' ', '\u00A0') })}
          </Text>
        </Stack>
        <PromoBadges promo={promo} now={now} />
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: 280 },
  text: { paddingHorizontal: spacing.md, paddingTop: 12, paddingBottom: spacing.md },
}));
