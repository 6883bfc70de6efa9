import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Stack';
import { useToast } from '../../../contexts/ToastContext';
import { hasEnded } from '../../../domain/common/period';
import { paysLateClaims, type PromoPhase, promoPhase, type StaffPromo } from '../../../domain/promos/promo';
import { useLimits } from '../../../hooks/programme/useProgramme';
import { useArchivePromo, useEndPromo, useUpdatePromo } from '../../../hooks/promos/useStaffPromos';

type Step = 'publish' | 'withdraw' | 'stop' | 'end' | 'archive';

const STEPS: Record<PromoPhase, Step[]> = { draft: ['archive', 'publish'], scheduled: ['withdraw'], live: ['end'], ended: ['archive'] };
const SHARED = { flexGrow: 1 };
const HALF = { flexGrow: 1, minWidth: '40%' } as const;

export function CampaignActions({ promo, now, onArchived }: { promo: StaffPromo; now: Date; onArchived: () => void }) {
  const { id, earning } = promo;
  const phase = promoPhase(promo, now);
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [asked, setAsked] = useState<Step | null>(null);
  const update = useUpdatePromo();
  const actions = { publish: update, withdraw: update, stop: update, end: useEndPromo(), archive: useArchivePromo() };
  const variantOf = (step: Step) => (step === 'publish' ? 'primary' : 'danger');

  // One that pays goes on paying for the receipts of its days, unless it is stopped.
  const steps: Step[] = paysLateClaims(promo, now, useLimits()) ? ['stop'] : STEPS[phase];
  const width = steps.length > 1 ? HALF : SHARED;

  function messageOf(step: Step): string {
    if (step === 'publish' && hasEnded(promo, now)) return t(earning ? 'promos.over.pays' : 'promos.over.message');
    return t(step === 'end' && earning ? 'promos.steps.end.pays' : `promos.steps.${step}.message`);
  }

  function send(step: Step) {
    const params = { id };
    if (step === 'end') return actions.end.run({ params });
    if (step === 'archive') return actions.archive.run({ params, query: { unlessRunning: true } });
    // A stop is urgent, whatever a colleague has changed.
    return update.run({ params, body: { status: step === 'publish' ? 'published' : 'draft', was: step === 'stop' ? undefined : promo } });
  }

  async function take(step: Step) {
    const { ok } = await send(step);
    if (!ok) return;
    setAsked(null);
    toast({ message: t(`promos.steps.${step}.done`), tone: 'success' });
    if (step === 'archive') onArchived();
  }

  function ask(step: Step) {
    actions[step].reset();
    setAsked(step);
  }

  return (
    <Row wrap>
      <Button variant="secondary" label={t('common.edit')} style={width} onPress={() => navigation.navigate('StaffPromoEditor', { id })} />
      <Button
        variant="secondary"
        label={t('promos.staff.copy')}
        style={width}
        onPress={() => navigation.navigate('StaffPromoEditor', { copyId: id })}
      />
      {steps.map(step => (
        <Button key={step} variant={variantOf(step)} label={t(`promos.steps.${step}.action`)} style={width} onPress={() => ask(step)} />
      ))}
      {asked && (
        <ConfirmDialog
          isOpen
          title={t(`promos.steps.${asked}.question`)}
          message={messageOf(asked)}
          confirm={{
            label: t(`promos.steps.${asked}.action`),
            variant: variantOf(asked),
            isLoading: actions[asked].isPending,
            onPress: () => take(asked),
          }}
          error={actions[asked].error?.code === 'changed_meanwhile' ? { message: t('promos.steps.changed') } : actions[asked].error}
          onClose={() => setAsked(null)}
        />
      )}
    </Row>
  );
}
