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
  obstacle: string | null;
  /** For a reason that the screen gives. */
  isBlocked: boolean;
  onRedeem: () => void;
}

export function RewardCard({ reward, obstacle, isBlocked, onRedeem }: RewardCardProps) {
  const { t } = useTranslation();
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
          {obstacle !== null && (
            <Text variant="tag" color="warning">
              {obstacle}
            </Text>
          )}
        </Stack>
        <Button
          size="small"
          label={t('rewards.redeem')}
          accessibilityLabel={`${t('rewards.redeem')}: ${reward.title}`}
          isDisabled={isBlocked || reward.available === 0 || obstacle !== null}
          onPress={onRedeem}
        />
      </Row>
    </Card>
  );
}

/** A long reason wraps beside the button, until the text is so large that the button goes below. */
const FITS = { flexGrow: 1, flexBasis: '50%' } as const;
