import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { useFormat } from '../../../contexts/useFormat';
import { formatRupiah } from '../../../domain/common/money';

interface ClaimSummaryProps {
  claim: { tenantName: string; amountIdr: number; purchaseDate: string; receiptNo?: string | null };
  /** More rows. */
  children?: ReactNode;
}

export function ClaimSummary({ claim, children }: ClaimSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <DetailRow label={t('claims.field.tenantId')}>{claim.tenantName}</DetailRow>
      <DetailRow label={t('claims.detail.total')}>{formatRupiah(claim.amountIdr)}</DetailRow>
      <DetailRow label={t('claims.field.purchaseDate')}>{format.date(claim.purchaseDate)}</DetailRow>
      <DetailRow label={t('claims.field.receiptNo')}>{claim.receiptNo || t('claims.form.noNumber')}</DetailRow>
      {children}
    </Card>
  );
}
