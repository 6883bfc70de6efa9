import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useZodForm } from '../../components/form/useZodForm';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import { useFormat } from '../../contexts/useFormat';
import { suspensionSchema } from '../../domain/api/oversight';
import type { StaffMember } from '../../domain/api/points';
import { useSuspension } from '../../hooks/oversight/useOversight';
import { useProgramme } from '../../hooks/programme/useProgramme';

function SuspendSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const suspension = useSuspension('suspend');
  const form = useZodForm(suspensionSchema, { reason: '' });
  const submit = form.handleSubmit(async body => {
    if (!(await suspension.run({ params: { id }, body })).ok) return;
    toast({ message: t('oversight.suspended') });
    onClose();
  });
  return (
    <FormSheet
      title={t('oversight.suspendTitle')}
      confirm={{ variant: 'danger', label: t('oversight.suspendConfirm'), isLoading: suspension.isPending, onPress: submit }}
      error={suspension.error}
      hasTypedText={form.formState.isDirty}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('oversight.suspendNote')}</Text>
      <TextField control={form.control} name="reason" label={t('points.entry.reason')} hint={t('review.ownWordsHint')} multiline />
    </FormSheet>
  );
}

export function Suspend({ id }: { id: string }) {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button variant="danger" icon="block" label={t('oversight.suspend')} onPress={() => setIsAsking(true)} />
      {isAsking && <SuspendSheet id={id} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function Reinstate({ id, reason, since }: { id: string } & NonNullable<StaffMember['suspension']>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useProgramme();
  const reinstatement = useSuspension('reinstate');
  const [isAsking, setIsAsking] = useState(false);
  const reinstate = async () => (await reinstatement.run({ params: { id }, body: {} })).ok && setIsAsking(false);
  return (
    <>
      <Banner
        tone="error"
        icon="block"
        title={t('oversight.suspendedSince', { date: format.dateIn(since, timeZone) })}
        message={reason ?? t('oversight.noReason')}
        action={{ label: t('oversight.reinstate'), onPress: () => setIsAsking(true) }}
      />
      <ConfirmDialog
        isOpen={isAsking}
        title={t('oversight.reinstateTitle')}
        message={t('oversight.reinstateNote')}
        confirm={{ label: t('oversight.reinstateConfirm'), isLoading: reinstatement.isPending, onPress: reinstate }}
        error={reinstatement.error}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}

/** Offers to suspend a person, or shows their suspension with the way to end it. */
export const Suspension = ({ member: { id, suspension } }: { member: StaffMember }) =>
  suspension ? <Reinstate id={id} {...suspension} /> : <Suspend id={id} />;
