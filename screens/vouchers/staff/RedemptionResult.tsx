import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Icon, type IconName } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import { useFormat } from '../../../contexts/useFormat';
import { refusedVoucherSchema, type Voucher } from '../../../domain/vouchers/voucher';
import type { Outcome } from '../../../hooks/data/useAction';
import { useMall } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import type { Tone } from '../../../utils/theme';
import { Terms } from '../Terms';

const VERDICTS = {
  valid: { tone: 'success', icon: 'check-circle' },
  already_used: { tone: 'error', icon: 'cancel' },
  expired: { tone: 'error', icon: 'timer-off' },
  wrong_mall: { tone: 'error', icon: 'wrong-location' },
  unknown_code: { tone: 'error', icon: 'help' },
  refused: { tone: 'error', icon: 'block' },
  unanswered: { tone: 'warning', icon: 'cloud-off' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;
type Verdict = keyof typeof VERDICTS;

function verdictOf({ error }: Outcome<Voucher>): Verdict {
  if (!error) return 'valid';
  if (!error.isFinal) return 'unanswered';
  return error.code && error.code in VERDICTS ? (error.code as Verdict) : 'refused';
}

interface RedemptionResultProps {
  result: Outcome<Voucher>;
  isRetrying: boolean;
  onRetry: () => void;
  onClose: () => void;
}

export function RedemptionResult({ result, isRetrying, onRetry, onClose }: RedemptionResultProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const { zoneOf } = useMall();
  const verdict = verdictOf(result);
  const { tone, icon } = VERDICTS[verdict];
  const voucher = result.data ?? refusedVoucherSchema.safeParse(result.error.refusal).data;
  const { names, zone } = useMallsOf(voucher?.mallIds ?? []);
  const time =
    voucher && (voucher.usedAt ? format.dateTime(voucher.usedAt, zoneOf(voucher.usedAtMallId)) : format.dateTime(voucher.validUntil, zone));
  const isUnanswered = verdict === 'unanswered';

  const footer = (
    <>
      {isUnanswered && <Button label={t('common.retry')} isLoading={isRetrying} onPress={onRetry} />}
      <Button variant={isUnanswered ? 'text' : 'primary'} label={t('vouchers.redeem.next')} onPress={onClose} />
    </>
  );
  return (
    <Sheet isOpen title={voucher?.title ?? t('nav.voucher')} footer={footer} onClose={onClose}>
      <Stack role="alert" align="center" gap="sm" style={[styles.verdict, { backgroundColor: colors[tone] }]}>
        <Icon name={icon} size={88} color="surface" />
        <Text variant="display" color="surface" align="center">
          {t(`vouchers.verdict.${verdict}.title`)}
        </Text>
        <Text color="surface" align="center">
          {t(`vouchers.verdict.${verdict}.message`, { tenant: voucher?.usedAtTenantName, time, malls: names })}
        </Text>
      </Stack>
      {(verdict === 'refused' || isUnanswered) && <ErrorBanner error={result.error} />}
      {result.data && <Terms terms={result.data.terms} />}
    </Sheet>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  verdict: { paddingVertical: spacing.xl, paddingHorizontal: spacing.md, borderRadius: radius.card },
}));
