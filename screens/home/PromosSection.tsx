import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { makeStyles } from '../../contexts/ThemeContext';
import { hasEnded } from '../../domain/common/period';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { usePromos } from '../../hooks/promos/usePromos';
import { PromoCard } from '../promos/PromoCard';

const MAX_SHOWN = 6;
const CARD_WIDTH = 272;

export function PromosSection() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { items, isLoading } = usePromos(useMall().mall.id);
  const running = items.filter(promo => !hasEnded(promo, now));
  const featured = running.filter(promo => promo.featured);
  const shown = (featured.length > 0 ? featured : running).slice(0, MAX_SHOWN);
  if (!isLoading && shown.length === 0) return null;
  const seeAll = { label: t('common.seeAll'), onPress: () => navigation.navigate('Tabs', { screen: 'Promos' }) };
  return (
    <Stack gap="xs">
      <SectionHeader title={t('promos.featured')} action={seeAll} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller} contentContainerStyle={styles.cards}>
        {isLoading && [0, 1].map(place => <Skeleton key={place} width={CARD_WIDTH} height={250} />)}
        {shown.map(promo => (
          <PromoCard
            key={promo.id}
            promo={promo}
            now={now}
            width={CARD_WIDTH}
            onPress={() => navigation.navigate('PromoDetail', { id: promo.id })}
          />
        ))}
      </ScrollView>
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  scroller: { marginHorizontal: -spacing.md },
  cards: { gap: 12, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));
