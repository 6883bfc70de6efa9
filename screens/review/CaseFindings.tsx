import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/form/Toggle';
import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import type { ReviewReason } from '../../domain/claims/reading';
import { amountToApprove, type ClaimCase } from '../../domain/claims/review';
import { formatRupiah } from '../../domain/common/money';
import { WaitingNotice } from '../office/WaitingNotice';
import { EarlierVersions } from './EarlierVersions';

interface CaseFindingsProps {
  claim: ClaimCase;
  /** The printed heading, when it could be kept as another name of the tenant. */
  alias?: string;
  keepsAlias: boolean;
  onKeepAlias: (keeps: boolean) => void;
}

function Comparison({ claim }: { claim: ClaimCase }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const { heading, receiptNos = [], purchaseDate, purchaseTime, totalIdr, paidIdr } = claim.reading ?? {};
  const readTotal = paidIdr ? t('review.paid', { amount: formatRupiah(paidIdr) }) : totalIdr == null ? null : formatRupiah(totalIdr);
  const totalDoubt = amountToApprove(claim) < claim.amountIdr ? 'part_payment' : 'total_mismatch';
  const readMoment = purchaseDate && [format.date(purchaseDate), purchaseTime].filter(Boolean).join('\n');
  const rows: [label: string, claimed: string, read: string | null | undefined, mismatch: ReviewReason][] = [
    [t('review.field.total'), formatRupiah(claim.amountIdr), readTotal, totalDoubt],
    [t('review.field.tenant'), claim.tenantName, heading, 'tenant_mismatch'],
    [t('review.field.number'), claim.receiptNo ?? t('review.reason.no_number'), receiptNos.join('\n'), 'number_mismatch'],
    [t('review.field.date'), format.date(claim.purchaseDate), readMoment, 'date_mismatch'],
  ];
  return (
    <Card isFlush>
      <Row style={styles.row}>
        {[t('review.claimed'), t('review.read')].map(title => (
          <Text key={title} variant="label" style={styles.cell}>
            {title}
          </Text>
        ))}
      </Row>
      {rows.map(([label, claimed, read, mismatch]) => {
        const differs = claim.reviewReasons.includes(mismatch);
        return (
          <View key={mismatch} style={[styles.row, styles.ruled, differs && styles.differs]}>
            <Row gap="xs">
              {differs && <Icon name="warning-amber" size={16} color="warning" />}
              <Text variant="caption" color={differs ? 'warning' : 'textSecondary'}>
                {differs ? t('review.differs', { field: label }) : label}
              </Text>
            </Row>
            <Row align="flex-start">
              <Text selectable variant="label" style={styles.cell}>
                {claimed}
              </Text>
              <Text selectable variant={read ? 'label' : 'small'} color={read ? 'text' : 'textSecondary'} style={styles.cell}>
                {read || t('review.notRead')}
              </Text>
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

export function CaseFindings({ claim, alias, keepsAlias, onKeepAlias }: CaseFindingsProps) {
  const { t } = useTranslation();
  return (
    <>
      {claim.rejectReason && claim.rejectCode !== 'withdrawn' && (
        <Banner tone="neutral" title={t('review.reasonGiven')} message={claim.rejectReason} />
      )}
      <WaitingNotice memberId={claim.memberId} receiptId={claim.id} />
      {claim.member.isSuspended && <Banner tone="error" icon="block" message={t('oversight.isSuspended')} />}
      {claim.refundedIdr > 0 && (
        <Banner tone="neutral" icon="undo" message={t('review.refunded', { amount: formatRupiah(claim.refundedIdr) })} />
      )}
      <EarlierVersions claim={claim} />
      {claim.reviewReasons.length > 0 && (
        <Stack gap="sm">
          {claim.reviewReasons.map(reason => (
            <Banner key={reason} tone="warning" title={t(`review.reason.${reason}`)} message={t(`review.advice.${reason}`)} />
          ))}
        </Stack>
      )}
      <Comparison claim={claim} />
      {claim.status === 'in_review' && claim.headingTenantName && (
        <Banner tone="warning" icon="storefront" message={t('review.otherTenant', { tenant: claim.headingTenantName })} />
      )}
      {alias && (
        <Card>
          <Toggle
            kind="checkbox"
            label={t('review.keepAlias', { alias })}
            hint={t('review.keepAliasHint')}
            value={keepsAlias}
            onChange={onKeepAlias}
          />
        </Card>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  differs: { backgroundColor: colors.warningSoft },
  cell: { flex: 1 },
}));
