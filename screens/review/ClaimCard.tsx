import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MediaImage } from '../../components/MediaImage';
import { Row, Stack } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useFormat } from '../../contexts/useFormat';
import { isApproved } from '../../domain/claims/claim';
import type { StaffReceipt } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { DAY_MS, MINUTE_MS } from '../../domain/common/time';
import { useNow } from '../../hooks/device/useNow';
import { useDuration } from './useDuration';

/** The time left for a claim in review, and otherwise what became of it. */
export function ClaimBadge({ claim: { status, answerDueAt, isOverdue, reversedAt, rejectCode, isUnseen } }: { claim: StaffReceipt }) {
  const { t } = useTranslation();
  const duration = useDuration();
  const now = Number(useNow(MINUTE_MS));
  if (isOverdue) return <StatusBadge tone="error" icon="alarm" label={t('review.overdue')} />;
  if (answerDueAt) {
    const leftMs = Date.parse(answerDueAt) - now;
    return (
      <StatusBadge tone={leftMs < DAY_MS ? 'warning' : 'neutral'} icon="schedule" label={t('review.left', { time: duration(leftMs) })} />
    );
  }
  if (rejectCode === 'withdrawn') return <StatusBadge tone="neutral" label={t('review.status.withdrawn')} />;
  const tone = isApproved(status) ? 'success' : status === 'rejected' ? 'error' : 'info';
  const outcome = reversedAt ? 'reversed' : status === 'auto_approved' && !isUnseen ? 'confirmed' : status;
  return <StatusBadge tone={tone} label={t(`review.status.${outcome}`)} />;
}

function ClaimFacts({ claim }: { claim: StaffReceipt }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reasons = claim.status === 'in_review' ? claim.reviewReasons.map(reason => t(`review.reason.${reason}`)) : [];
  return (
    <Stack gap="xs">
      <Row wrap justify="space-between" gap="xs">
        <Text variant="strong" style={FITS}>
          {claim.tenantName}
        </Text>
        <Text variant="strong">{formatRupiah(claim.amountIdr)}</Text>
      </Row>
      <Text variant="small" color="textSecondary">
        {format.date(claim.purchaseDate)} · {claim.receiptNo ?? t('review.reason.no_number')}
      </Text>
      <Row wrap>
        <ClaimBadge claim={claim} />
        <Text variant="small" color="textSecondary" style={FITS}>
          {claim.isOwn ? t('review.own') : [...(claim.version > 1 ? [t('review.versions.corrected')] : []), ...reasons].join(', ')}
        </Text>
      </Row>
    </Stack>
  );
}

export function ClaimWithPhoto({ claim, note }: { claim: StaffReceipt; note?: string }) {
  return (
    <Stack gap="sm">
      <ClaimFacts claim={claim} />
      {note ? <Text variant="small">{note}</Text> : null}
      {claim.imageKey && <MediaImage isPrivate mediaKey={claim.imageKey} contentFit="contain" style={THUMBNAIL} />}
    </Stack>
  );
}

export function ClaimCard({ claim, ...card }: { claim: StaffReceipt; isSelected: boolean; onPress: () => void }) {
  return (
    <Card {...card}>
      <ClaimFacts claim={claim} />
    </Card>
  );
}

const FITS = { flexShrink: 1 };
const THUMBNAIL = { height: 260 };
