import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useToast } from '../../../contexts/ToastContext';
import { canUndoUse, type Counter } from '../../../domain/vouchers/voucher';
import { useNow } from '../../../hooks/device/useNow';
import { useUndoUse } from '../../../hooks/vouchers/useRedemption';

interface UndoButtonProps {
  use: Counter & { code: string; title: string; usedAt: string };
  onUndone?: () => void;
}

/** Shown for as long as a use can be undone. */
export function UndoButton({ use: { title, ...use }, onUndone }: UndoButtonProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { run, isPending, error, reset } = useUndoUse();
  const [isAsking, setIsAsking] = useState(false);
  const now = useNow(5_000);
  if (!isAsking && !canUndoUse(use.usedAt, now)) return null;

  function close() {
    setIsAsking(false);
    reset();
  }

  async function undo() {
    const { ok, data } = await run({ body: use });
    if (!ok) return;
    close();
    toast({ message: t(data.status === 'active' ? 'vouchers.undo.done' : 'vouchers.undo.doneButOver'), tone: 'success' });
    onUndone?.();
  }

  return (
    <>
      <Button variant="text" size="small" icon="undo" label={t('vouchers.undo.action')} onPress={() => setIsAsking(true)} />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('vouchers.undo.question')}
        message={t(use.tenantId ? 'vouchers.undo.message' : 'vouchers.undo.messageAtDesk', { title })}
        confirm={{ label: t('vouchers.undo.confirm'), variant: 'danger', isLoading: isPending, onPress: undo }}
        error={error}
        onClose={close}
      />
    </>
  );
}
