import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { MediaImage } from '../../components/MediaImage';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { lastChance, type Reward } from '../../domain/rewards/reward';
import { useMallsOf } from '../../hooks/malls/useMallsOf';

export const KIND_ICONS = { gift: 'redeem', voucher: 'confirmation-number', draw_entry: 'emoji-events' } as const;
const KIND_TONES = { gift: 'info', voucher: 'warning', draw_entry: 'success' } as const;
const PICTURE_SIZE = 64;

export function RewardSummary({ reward }: { reward: Reward }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { zone } = useMallsOf(reward.mallIds);
  const stock = reward.available > 0 ? t('rewards.left', { stock: reward.available }) : t('rewards.soldOut');
  const { minTier, perMemberLimit } = reward;
  const until = t('rewards.until', { date: format.dateIn(lastChance(reward), zone) });
  const facts = [stock, until];
  if (minTier) facts.push(t(`promos.tiers.${minTier}`));
  if (perMemberLimit) facts.push(t('vouchers.perMember', { count: perMemberLimit }));
  return (
    <Row gap="md" align="flex-start">
      {reward.imageKey ? (
        <MediaImage mediaKey={reward.imageKey} fallbackIcon={KIND_ICONS[reward.kind]} style={styles.picture} />
      ) : (
        <IconTile name={KIND_ICONS[reward.kind]} tone={KIND_TONES[reward.kind]} size={PICTURE_SIZE} />
      )}
      <Stack grow gap="xs">
        <Text variant="strong">{reward.title}</Text>
        <View style={styles.facts}>
          {facts.map(fact => (
            <Text key={fact} variant="small" color="textSecondary">
              {fact}
            </Text>
          ))}
        </View>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles(({ radius, spacing }) => ({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: radius.control },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
}));
