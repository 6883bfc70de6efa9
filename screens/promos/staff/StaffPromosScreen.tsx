import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { ResourceList } from '../../../components/ResourceList';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TwoPane } from '../../../components/TwoPane';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useScreenSize } from '../../../contexts/useScreenSize';
import { promoPhase, type StaffPromo } from '../../../domain/promos/promo';
import { useNow } from '../../../hooks/device/useNow';
import { useStaffPromos } from '../../../hooks/promos/useStaffPromos';
import type { ScreenProps } from '../../../navigation/types';
import { PromoArtwork } from '../PromoArtwork';
import { Campaign } from './Campaign';
import { PhaseBadge } from './PhaseBadge';

function PromoRow({ promo, isSelected, onPress }: { promo: StaffPromo; isSelected: boolean; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useNow(5_000);
  return (
    <Card isSelected={isSelected} onPress={onPress}>
      <Row gap="md">
        <PromoArtwork promo={promo} isForStaff style={styles.thumbnail} />
        <Stack grow gap="xs">
          <Text variant="label">{promo.title}</Text>
          <Row wrap>
            <PhaseBadge phase={promoPhase(promo, now)} />
            {promo.pointsGiven > 0 && (
              <Text variant="caption" color="textSecondary">
                {t('promos.staff.given', { count: promo.pointsGiven })}
              </Text>
            )}
            {promo.voucherTemplateId && (
              <Text variant="caption" color="textSecondary">
                {t('promos.staff.counts', { collected: promo.collected, used: promo.used })}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

export function StaffPromosScreen({ route, navigation }: ScreenProps<'StaffPromos'>) {
  const { t } = useTranslation();
  const { fitsTwoPanes } = useScreenSize();
  const promos = useStaffPromos();
  const selectedId = route.params?.id;
  // On a phone a promo is a screen of its own, so that Back returns to the list.
  const select = (id: string) => (fitsTwoPanes ? navigation.setParams({ id }) : navigation.push('StaffPromos', { id }));
  const deselect = () => (fitsTwoPanes ? navigation.setParams({ id: undefined }) : navigation.goBack());
  const list = (
    <ResourceList
      resource={promos}
      items={promos.items}
      keyOf={promo => promo.id}
      renderItem={promo => <PromoRow promo={promo} isSelected={promo.id === selectedId} onPress={() => select(promo.id)} />}
      empty={{ icon: 'campaign', title: t('promos.staff.empty'), message: t('promos.staff.emptyMessage') }}
      footer={<Button icon="add" label={t('promos.staff.create')} onPress={() => navigation.navigate('StaffPromoEditor')} />}
    />
  );
  return (
    <TwoPane
      list={list}
      detail={selectedId ? <Campaign key={selectedId} id={selectedId} onArchived={deselect} /> : null}
      placeholder={<EmptyState icon="insights" title={t('promos.staff.choose')} />}
    />
  );
}

const useStyles = makeStyles(({ radius }) => ({ thumbnail: { width: 64, aspectRatio: 1, borderRadius: radius.control } }));
