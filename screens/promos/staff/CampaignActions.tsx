import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Row } from '../../../components/Stack';
import { useToast } from '../../../contexts/ToastContext';
import type { PromoPhase } from '../../../domain/promos/promo';
import { useArchivePromo, useEndPromo, useUpdatePromo } from '../../../hooks/promos/useStaffPromos';

type Step = 'publish' | 'withdraw' | 'end' | 'archive';

const STEPS: Record<PromoPhase, Step[]> = { draft: ['archive', 'publish'], scheduled: ['withdraw'], live: ['end'], ended: ['archive'] };
const SHARED = { flexGrow: 1 };

export function CampaignActions({ id, phase, onArchived }: { id: string; phase: PromoPhase; onArchived: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [asked, setAsked] = useState<Step | null>(null);
  const update = useUpdatePromo();
  const actions = { publish: update, withdraw: update, end: useEndPromo(), archive: useArchivePromo() };
  const variantOf = (step: Step) => (step === 'publish' ? 'primary' : 'danger');

  async function take(step: Step) {
    const params = { id };
    const { ok } = await (step === 'end' || step === 'archive'
      ? actions[step].run({ params })
      : update.run({ params, body: { status: step === 'publish' ? 'published' : 'draft' } }));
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
      <Button variant="secondary" label={t('common.edit')} style={SHARED} onPress={() => navigation.navigate('StaffPromoEditor', { id })} />
      {STEPS[phase].map(step => (
        <Button key={step} variant={variantOf(step)} label={t(`promos.steps.${step}.action`)} style={SHARED} onPress={() => ask(step)} />
      ))}
      {asked && (
        <ConfirmDialog
          isOpen
          title={t(`promos.steps.${asked}.question`)}
          message={t(`promos.steps.${asked}.message`)}
          confirm={{
            label: t(`promos.steps.${asked}.action`),
            variant: variantOf(asked),
            isLoading: actions[asked].isPending,
            onPress: () => take(asked),
          }}
          error={actions[asked].error}
          onClose={() => setAsked(null)}
        />
      )}
    </Row>
  );
}
