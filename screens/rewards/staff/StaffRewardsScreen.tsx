import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ResourceList } from '../../../components/ResourceList';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { promoPhase } from '../../../domain/promos/promo';
import { lastChance, type Reward } from '../../../domain/rewards/reward';
import { useNow } from '../../../hooks/device/useNow';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useStaffRewards } from '../../../hooks/rewards/useRewards';
import { PhaseBadge } from '../../promos/staff/PhaseBadge';
import { RewardSummary } from '../RewardSummary';
import { RewardEditor } from './RewardEditor';

function StaffRewardCard({ reward, now, onPress }: { reward: Reward; now: Date; onPress: () => void }) {
  const { t } = useTranslation();
  const { names } = useMallsOf(reward.mallIds);
  return (
    <Card onPress={onPress}>
      <RewardSummary reward={reward} />
      <Row wrap>
        <PhaseBadge phase={promoPhase({ startsAt: reward.startsAt, endsAt: lastChance(reward), status: 'published' }, now)} />
        <Text variant="small" style={SHRINKS}>
          {t('common.points', { count: reward.costPoints })} · {names}
        </Text>
      </Row>
    </Card>
  );
}

export function StaffRewardsScreen() {
  const { t } = useTranslation();
  const rewards = useStaffRewards();
  const now = useNow();
  const [editing, setEditing] = useState<Reward | 'new' | null>(null);
  return (
    <>
      <ResourceList
        resource={rewards}
        items={rewards.items}
        keyOf={reward => reward.id}
        renderItem={reward => <StaffRewardCard reward={reward} now={now} onPress={() => setEditing(reward)} />}
        empty={{ icon: 'redeem', title: t('rewards.staff.empty'), message: t('rewards.staff.emptyMessage') }}
        footer={<Button icon="add" label={t('rewards.staff.create')} onPress={() => setEditing('new')} />}
      />
      {editing && <RewardEditor reward={editing === 'new' ? undefined : editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const SHRINKS = { flexShrink: 1 };
