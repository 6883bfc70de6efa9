import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { DetailRow } from '../../../components/DetailRow';
import { Icon, type IconName } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { TapGuard } from '../../../components/TapGuard';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useFormat } from '../../../contexts/useFormat';
import { formatRupiah } from '../../../domain/common/money';
import { type Counter, refusedVoucherSchema, type Voucher } from '../../../domain/vouchers/voucher';
import type { Outcome } from '../../../hooks/data/useAction';
import { useMall } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import type { Tone } from '../../../utils/theme';
import { usePlacesOf } from '../Conditions';
import { Terms } from '../Terms';
import { UndoButton } from './UndoButton';

const VERDICTS = {
  usable: { tone: 'info', icon: 'redeem' },
  valid: { tone: 'success', icon: 'check-circle' },
  already_used: { tone: 'error', icon: 'cancel' },
  expired: { tone: 'error', icon: 'timer-off' },
  wrong_mall: { tone: 'error', icon: 'wrong-location' },
  wrong_tenant: { tone: 'error', icon: 'wrong-location' },
  unknown_code: { tone: 'error', icon: 'help' },
  refused: { tone: 'error', icon: 'block' },
  unanswered: { tone: 'warning', icon: 'cloud-off' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;
type Verdict = keyof typeof VERDICTS;

function verdictOf({ data, error }: Outcome<Voucher>): Verdict {
  if (!error) return data.usedAt ? 'valid' : 'usable';
  if (!error.isFinal) return 'unanswered';
  return error.code && error.code in VERDICTS ? (error.code as Verdict) : 'refused';
}

function WhatToGive({ voucher: { valueIdr, minSpendIdr, terms } }: { voucher: Voucher }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {valueIdr ? <DetailRow label={t('vouchers.value')}>{formatRupiah(valueIdr)}</DetailRow> : null}
      {minSpendIdr ? <Banner tone="warning" message={t('vouchers.redeem.minSpend', { amount: formatRupiah(minSpendIdr) })} /> : null}
      <Terms terms={terms} />
    </Stack>
  );
}

interface RedemptionResultProps {
  counter: Counter;
  result: Outcome<Voucher>;
  isPending: boolean;
  /** Uses a voucher that passed its check, or retries. */
  onProceed: () => void;
  onClose: () => void;
}

export function RedemptionResult({ counter, result, isPending, onProceed, onClose }: RedemptionResultProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { zoneOf } = useMall();
  const verdict = verdictOf(result);
  const { tone, icon } = VERDICTS[verdict];
  const voucher = result.data ?? refusedVoucherSchema.safeParse(result.error.refusal).data;
  const { zone } = useMallsOf(voucher?.mallIds ?? []);
  const places = usePlacesOf(voucher ?? { mallIds: [], tenantNames: [] });
  const time =
    voucher && (voucher.usedAt ? format.dateTime(voucher.usedAt, zoneOf(voucher.usedAtMallId)) : format.dateTime(voucher.validUntil, zone));
  const isUnanswered = verdict === 'unanswered';
  const isOpenEnded = isUnanswered || verdict === 'usable';
  const usedAt = result.data?.usedAt;

  const footer = (
    <TapGuard resetKey={verdict}>
      {isOpenEnded && (
        <Button label={t(isUnanswered ? 'common.retry' : 'vouchers.redeem.action')} isLoading={isPending} onPress={onProceed} />
      )}
      <Button
        variant={isOpenEnded ? 'text' : 'primary'}
        label={t(verdict === 'usable' ? 'common.cancel' : 'vouchers.redeem.next')}
        isDisabled={isPending}
        onPress={onClose}
      />
      {result.data && usedAt && (
        <UndoButton use={{ code: result.data.code, title: result.data.title, ...counter, usedAt }} onUndone={onClose} />
      )}
    </TapGuard>
  );
  return (
    <Sheet isOpen title={voucher?.title ?? t('nav.voucher')} footer={footer} onClose={() => isPending || onClose()}>
      <Stack role="alert" align="center" gap="sm" style={[styles.verdict, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={verdict === 'usable' ? 48 : 88} color="surface" />
        <Text variant="display" color="surface" align="center">
          {t(`vouchers.verdict.${verdict}.title`)}
        </Text>
        <Text color="surface" align="center">
          {t(`vouchers.verdict.${verdict}.message`, { place: voucher?.usedAtTenantName ?? t('vouchers.desk'), time, places })}
        </Text>
      </Stack>
      {(verdict === 'refused' || isUnanswered) && <ErrorBanner error={result.error} />}
      {result.data && <WhatToGive voucher={result.data} />}
    </Sheet>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  verdict: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md, borderRadius: radius.card },
}));
