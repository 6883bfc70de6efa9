import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { REMINDER_LEAD_MS, type Voucher, voucherStatus } from '../../domain/vouchers/voucher';
import { useMallsOf } from '../../hooks/malls/useMallsOf';
import { usePlacesOf } from './Conditions';

const ICONS = { active: 'qr-code-2', used: 'check', expired: 'history' } as const;

export function VoucherCard({ voucher, now, onPress }: { voucher: Voucher; now: Date; onPress: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const places = usePlacesOf(voucher);
  const { zone } = useMallsOf(voucher.usedAtMallId ? [voucher.usedAtMallId] : voucher.mallIds);
  const status = voucherStatus(voucher, now);
  const isActive = status === 'active';
  const isExpiringSoon = isActive && Date.parse(voucher.validUntil) - now.getTime() <= REMINDER_LEAD_MS;
  const when = t(`vouchers.when.${status}`, { date: format.dateIn(voucher.usedAt ?? voucher.validUntil, zone) });
  return (
    <Card isFlush onPress={onPress} style={styles.ticket}>
      <View style={[styles.stub, isActive && styles.activeStub]}>
        <Icon name={ICONS[status]} size={32} color={isActive ? 'onAccent' : 'textSecondary'} />
        <View style={[styles.notch, styles.top]} />
        <View style={[styles.notch, styles.bottom]} />
      </View>
      <Stack grow gap="xs" style={styles.text}>
        <Text variant="strong">{voucher.title}</Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {voucher.usedAt ? (voucher.usedAtTenantName ?? t('vouchers.desk')) : places}
        </Text>
        {isExpiringSoon ? <StatusBadge tone="error" icon="schedule" label={when} /> : <Text variant="tag">{when}</Text>}
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  ticket: { flexDirection: 'row' },
  stub: { width: 72, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  activeStub: { backgroundColor: colors.accent },
  notch: { position: 'absolute', right: -8, width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.page },
  top: { top: -8 },
  bottom: { bottom: -8 },
  text: { padding: spacing.md },
}));
