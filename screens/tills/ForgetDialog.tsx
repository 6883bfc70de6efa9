import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../contexts/ToastContext';
import { useForgetTill } from '../../hooks/tills/useTills';

export function ForgetDialog({ tillId, onClose }: { tillId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const forgetting = useForgetTill();

  async function forget() {
    const { ok, error } = await forgetting.run({ params: { id: tillId } });
    if (!ok && error.status !== 404) return;
    forgetting.reset();
    toast(ok ? { message: t('tills.forget.done') } : { message: t('tills.forget.gone'), tone: 'info' });
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={t('tills.forget.title')}
      message={t('tills.forget.message')}
      confirm={{ label: t('tills.forget.confirm'), variant: 'danger', isLoading: forgetting.isPending, onPress: forget }}
      error={forgetting.error}
      onClose={onClose}
    />
  );
}
