import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ResourceList } from '../../components/ResourceList';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { hasEnded } from '../../domain/common/period';
import { type DrawEntry, formatSerial } from '../../domain/rewards/reward';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { useDrawEntries } from '../../hooks/rewards/useRewards';
import type { ScreenProps } from '../../navigation/types';

function EntryCard({ entry: { serial, draw, createdAt }, now }: { entry: DrawEntry; now: Date }) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useMall().mall.timeZone;
  const isClosed = hasEnded({ endsAt: draw.closesAt }, now);
  const closing = t(isClosed ? 'rewards.entries.closed' : 'rewards.entries.closes', { time: format.dateTime(draw.closesAt, zone) });
  return (
    <Card isFlush>
      <ListRow icon="emoji-events" tone="success" title={t('rewards.entries.number', { serial: formatSerial(serial) })}>
        <Text variant="small">{draw.name}</Text>
        <Text variant="caption" color="textSecondary">
          {t('rewards.entries.entered', { time: format.dateTime(createdAt, zone) })}
        </Text>
        <StatusBadge tone={isClosed ? 'neutral' : 'success'} label={closing} />
      </ListRow>
    </Card>
  );
}

export function DrawEntriesScreen({ navigation }: ScreenProps<'DrawEntries'>) {
  const { t } = useTranslation();
  const entries = useDrawEntries();
  const now = useNow();
  const action = { label: t('rewards.entries.browse'), onPress: () => navigation.navigate('Rewards', undefined, { pop: true }) };
  return (
    <ResourceList
      resource={entries}
      items={entries.items}
      keyOf={entry => entry.id}
      renderItem={entry => <EntryCard entry={entry} now={now} />}
      empty={{ icon: 'emoji-events', title: t('rewards.entries.empty'), message: t('rewards.entries.emptyMessage'), action }}
    />
  );
}
