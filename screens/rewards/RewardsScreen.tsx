import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ResourceList } from '../../components/ResourceList';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isOver, type Reward, REWARD_KINDS, type RewardKind } from '../../domain/rewards/reward';
import { useSession } from '../../hooks/account/useSession';
import { useRefreshAll } from '../../hooks/data/useRefreshAll';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { useRewards } from '../../hooks/rewards/useRewards';
import type { ScreenProps } from '../../navigation/types';
import { GuestCard } from '../account/GuestCard';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { RedeemSheet } from './RedeemSheet';
import { RewardCard } from './RewardCard';
import { KIND_ICONS } from './RewardSummary';
import { useObstacles } from './useObstacles';

export function RewardsScreen({ navigation }: ScreenProps<'Rewards'>) {
  const { t } = useTranslation();
  const { member, isSignedIn, isSuspended, signIn } = useSession();
  const rewards = { ...useRewards(useMall().mall.id), ...useRefreshAll() };
  const obstacleTo = useObstacles();
  const now = useNow();
  const [kind, setKind] = useState<RewardKind>('gift');
  const [chosen, setChosen] = useState<Reward | null>(null);
  const current = chosen && (rewards.items.find(({ id }) => id === chosen.id) ?? chosen);
  const balance = member?.pointsBalance;

  const tabs = REWARD_KINDS.map(value => ({ value, label: t(`rewards.tabs.${value}`) }));
  const header = (
    <Stack gap="sm">
      {balance !== undefined && (
        <DetailRow label={t('rewards.balance')}>
          <Text variant="title">{t('common.points', { count: balance })}</Text>
        </DetailRow>
      )}
      <SegmentedTabs label={t('nav.rewards')} options={tabs} value={kind} onChange={setKind} />
    </Stack>
  );
  const myEntries = kind === 'draw_entry' && (
    <Button variant="secondary" icon="list-alt" label={t('nav.drawEntries')} onPress={() => navigation.navigate('DrawEntries')} />
  );
  return (
    <>
      <ResourceList
        resource={rewards}
        items={rewards.items.filter(reward => reward.kind === kind && !isOver(reward, now))}
        keyOf={reward => reward.id}
        renderItem={reward => (
          <RewardCard
            reward={reward}
            obstacle={obstacleTo(reward)}
            isBlocked={isSuspended}
            onRedeem={isSignedIn ? () => setChosen(reward) : signIn}
          />
        )}
        header={header}
        intro={isSuspended ? <SuspensionNotice /> : isSignedIn ? myEntries : <GuestCard />}
        empty={{ icon: KIND_ICONS[kind], title: t('rewards.empty.title'), message: t('rewards.empty.message') }}
      />
      {current && balance !== undefined && (
        <RedeemSheet reward={current} obstacle={obstacleTo(current)} balance={balance} onClose={() => setChosen(null)} />
      )}
    </>
  );
}
