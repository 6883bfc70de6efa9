import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconTile } from '../../components/IconTile';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { formatCode, type Voucher, voucherStatus } from '../../domain/vouchers/voucher';
import { useLitScreen } from '../../hooks/device/useLitScreen';
import { useNow } from '../../hooks/device/useNow';
import { useMall } from '../../hooks/malls/useMall';
import { useMallsOf } from '../../hooks/malls/useMallsOf';
import { useVoucher } from '../../hooks/vouchers/useVouchers';
import type { ScreenProps } from '../../navigation/types';
import { SuspensionNotice } from '../account/SuspensionNotice';
import { NotificationOffer } from '../notifications/NotificationOffer';
import { Conditions } from './Conditions';
import { Terms } from './Terms';

function Code({ voucher: { code, tenantIds, minSpendIdr } }: { voucher: Voucher }) {
  const styles = useStyles();
  const { t } = useTranslation();
  useLitScreen();
  return (
    <>
      <View accessible role="img" aria-label={t('vouchers.qrCode')} style={styles.quietZone}>
        <QRCode value={code} size={200} ecl="Q" />
      </View>
      <Text variant="title" align="center" selectable style={styles.code}>
        {formatCode(code)}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {t(tenantIds.length > 0 || minSpendIdr ? 'vouchers.showToCashier' : 'vouchers.showToStaff')}
      </Text>
    </>
  );
}

function VoucherView({ voucher }: { voucher: Voucher }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { zoneOf } = useMall();
  const { zone } = useMallsOf(voucher.mallIds);
  const status = voucherStatus(voucher, useNow(1_000));
  const { usedAt, usedAtTenantName, usedAtMallId } = voucher;
  return (
    <>
      <Card style={styles.face}>
        <Text variant="title" role="heading" align="center">
          {voucher.title}
        </Text>
        {status === 'active' ? (
          <Code voucher={voucher} />
        ) : (
          <Stack role="status" aria-live="polite" align="center" gap="sm" style={styles.stamp}>
            <IconTile name={usedAt ? 'check' : 'history'} tone={usedAt ? 'success' : 'neutral'} size={96} />
            <Text variant="headline" color={usedAt ? 'success' : 'neutral'}>
              {t(`vouchers.status.${status}`)}
            </Text>
            <Text color="textSecondary" align="center">
              {usedAt
                ? t('vouchers.usedAt', {
                    place: usedAtTenantName ?? t('vouchers.desk'),
                    time: format.dateTime(usedAt, zoneOf(usedAtMallId)),
                  })
                : t(voucher.voidedAt ? 'vouchers.voidedNote' : 'vouchers.expiredNote')}
            </Text>
          </Stack>
        )}
      </Card>
      {status === 'active' && <NotificationOffer after="voucher" />}
      <Card>
        <DetailRow label={t('vouchers.validUntil')}>{format.dateTime(voucher.validUntil, zone)}</DetailRow>
        <Conditions of={voucher} />
        {status !== 'active' && <DetailRow label={t('vouchers.code')}>{formatCode(voucher.code)}</DetailRow>}
        <Terms terms={voucher.terms} />
      </Card>
    </>
  );
}

export function VoucherDetailScreen({ route }: ScreenProps<'VoucherDetail'>) {
  const voucher = useVoucher(route.params.id);
  return (
    <Screen resource={voucher}>
      <SuspensionNotice />
      <ResourceView resource={voucher}>{data => <VoucherView voucher={data} />}</ResourceView>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  face: { alignItems: 'center', paddingVertical: spacing.lg },
  quietZone: { padding: spacing.lg, borderRadius: radius.control, backgroundColor: colors.white },
  code: { letterSpacing: 2 },
  stamp: { paddingVertical: spacing.lg },
}));
