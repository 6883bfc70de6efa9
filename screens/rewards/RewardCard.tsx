import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Reward } from '../../domain/rewards/reward';
import { RewardSummary } from './RewardSummary';

interface RewardCardProps {
  reward: Reward;
  /** Undefined for a guest. */
  balance: number | undefined;
  /** For a reason that the screen gives. */
  isBlocked: boolean;
  onRedeem: () => void;
}

export function RewardCard({ reward, balance, isBlocked, onRedeem }: RewardCardProps) {
  const { t } = useTranslation();
  const isSoldOut = reward.available === 0;
  const shortfall = isSoldOut || balance === undefined ? 0 : reward.costPoints - balance;
  return (
    <Card>
      <RewardSummary reward={reward} />
      {reward.description ? (
        <Text variant="small" color="textSecondary" numberOfLines={3}>
          {reward.description}
        </Text>
      ) : null}
      <Divider />
      <Row wrap justify="space-between">
        <Stack gap="none" style={FITS}>
          <Text variant="heading">{t('common.points', { count: reward.costPoints })}</Text>
          {shortfall > 0 && (
            <Text variant="tag" color="warning">
              {t('rewards.shortfall', { count: shortfall })}
            </Text>
          )}
        </Stack>
        <Button
          size="small"
          label={t('rewards.redeem')}
          accessibilityLabel={`${t('rewards.redeem')}: ${reward.title}`}
          isDisabled={isBlocked || isSoldOut || shortfall > 0}
          onPress={onRedeem}
        />
      </Row>
    </Card>
  );
}

const FITS = { maxWidth: '100%' } as const;
