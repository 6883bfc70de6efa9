import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import type { Receipt } from '../../../domain/claims/receipt';
import { usePutRight } from '../../../hooks/claims/useReceipts';
import { useLastDay } from './useLastDay';

export function WithdrawDialog({ receipt, onClose }: { receipt: Receipt; onClose: () => void }) {
  const { t } = useTranslation();
  const { run, isPending, error } = usePutRight('withdraw');
  const date = useLastDay(receipt);
  return (
    <ConfirmDialog
      isOpen
      title={t('claims.withdraw.title')}
      message={`${t('claims.withdraw.message')} ${date ? t('claims.withdraw.againUntil', { date }) : t('claims.withdraw.tooLate')}`}
      confirm={{
        label: t('claims.withdraw.confirm'),
        variant: 'danger',
        isLoading: isPending,
        onPress: () => run({ params: { id: receipt.id } }),
      }}
      cancelLabel={t('claims.withdraw.keep')}
      error={error}
      onClose={onClose}
    />
  );
}
