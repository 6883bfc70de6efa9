import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { lastChance, type Reward } from '../../domain/rewards/reward';
import { useMallsOf } from '../../hooks/malls/useMallsOf';

export const KIND_ICONS = { gift: 'redeem', voucher: 'confirmation-number', draw_entry: 'emoji-events' } as const;
const KIND_TONES = { gift: 'info', voucher: 'warning', draw_entry: 'success' } as const;

export function RewardSummary({ reward }: { reward: Reward }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useMallsOf(reward.mallIds);
  const stock = reward.available > 0 ? t('rewards.left', { stock: reward.available }) : t('rewards.soldOut');
  return (
    <Row gap="md">
      <IconTile name={KIND_ICONS[reward.kind]} tone={KIND_TONES[reward.kind]} size={56} />
      <Stack grow gap="xs">
        <Text variant="strong">{reward.title}</Text>
        <Text variant="small" color="textSecondary">
          {stock} · {t('rewards.until', { date: format.dateIn(lastChance(reward), zone) })}
        </Text>
      </Stack>
    </Row>
  );
}
