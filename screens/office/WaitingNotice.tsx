import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useConfirmations } from '../../hooks/office/useConfirmations';
import { useChangeTitle } from './useChangeTitle';

/** Says which changes to this member, or to this claim of theirs, still wait for a colleague. */
export function WaitingNotice({ memberId, receiptId }: { memberId: string; receiptId?: string }) {
  const { t } = useTranslation();
  const describe = useChangeTitle();
  const waiting = useConfirmations().items.filter(change => change.memberId === memberId && (!receiptId || change.receiptId === receiptId));
  return waiting.map(change => (
    <Banner
      key={change.id}
      icon="how-to-reg"
      title={describe(change)}
      message={t('office.confirmations.notice', { name: change.askedByName })}
    />
  ));
}
