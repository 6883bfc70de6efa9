import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { hasEnded } from '../../domain/common/period';
import { progressOf } from '../../domain/promos/promo';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { usePromos } from '../../hooks/promos/usePromos';
import { SpendProgress } from '../promos/SpendProgress';

const MAX_SHOWN = 2;

/** The vouchers that the member is closest to winning. */
export function SpendAndGetSection() {
  const navigation = useNavigation();
  const now = useNow();
  const underWay = usePromos(useMall().mall.id).items.flatMap(promo => {
    const progress = hasEnded(promo, now) ? null : progressOf(promo);
    return progress ? { promo, progress, share: progress.spentIdr / progress.goalIdr } : [];
  });
  return underWay
    .sort((a, b) => b.share - a.share)
    .slice(0, MAX_SHOWN)
    .map(({ promo: { id, title }, progress }) => (
      <Card key={id} onPress={() => navigation.navigate('PromoDetail', { id })}>
        <Row>
          <Stack grow>
            <Text variant="strong">{title}</Text>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
        <SpendProgress {...progress} />
      </Card>
    ));
}
