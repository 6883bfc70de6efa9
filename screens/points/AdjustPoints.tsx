import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { NumberField } from '../../components/form/NumberField';
import { SelectField } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { UnsavedGuard } from '../../components/form/UnsavedGuard';
import { useOnEdit } from '../../components/form/useOnEdit';
import { useZodForm } from '../../components/form/useZodForm';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../contexts/ToastContext';
import { adjustmentSchema, type MemberCard } from '../../domain/api/points';
import { isWaiting } from '../../domain/api/schemas';
import { MAX_ADJUSTMENT } from '../../domain/points/points';
import { useStaffMalls } from '../../hooks/malls/useMall';
import { useWorkMall } from '../../hooks/malls/useWorkMall';
import { useAdjustPoints } from '../../hooks/points/useStaffMembers';

/** The sign is chosen apart, since a number pad has no minus. */
const formSchema = adjustmentSchema.extend({ points: z.int().min(1).max(MAX_ADJUSTMENT), mallId: z.string() });

/** Closing the sheet keeps what was typed, with its sign. With no figure typed, it opens on Add. */
export function AdjustPoints({ member }: { member: MemberCard }) {
  const { t } = useTranslation();
  const toast = useToast();
  const adjust = useAdjustPoints();
  const malls = useStaffMalls().map(({ id, name }) => ({ value: id, label: name }));
  const form = useZodForm(formSchema, { reason: '', mallId: useWorkMall().id });
  const [isOpen, setIsOpen] = useState(false);
  const [sign, setSign] = useState(1);
  const count = useWatch({ control: form.control, name: 'points' }) || 0;
  const newBalance = member.balance + sign * count;
  const verb = sign > 0 ? 'add' : 'takeOff';
  // After a lost reply the balance may already show this adjustment, and the retry must still get through.
  const isOverdraft = newBalance < 0 && !adjust.error;
  useOnEdit(form, adjust.reset);

  function open() {
    if (!count) setSign(1);
    setIsOpen(true);
  }

  function chooseSign(chosen: number) {
    setSign(chosen);
    adjust.reset();
  }

  const submit = form.handleSubmit(async typed => {
    const { ok, data } = await adjust.run({ params: { id: member.id }, body: { ...typed, points: sign * typed.points } });
    if (!ok) return;
    form.reset();
    setIsOpen(false);
    toast(isWaiting(data) ? { message: t('office.confirmations.waits') } : { message: t('points.staff.posted'), tone: 'success' });
  });

  return (
    <>
      <Button icon="tune" label={t('points.staff.adjust')} onPress={open} />
      <Sheet
        isOpen={isOpen}
        title={t('points.staff.adjust')}
        onClose={() => setIsOpen(false)}
        footer={
          <>
            <ErrorBanner error={isOverdraft ? { message: t('points.staff.overdraft') } : adjust.error} />
            <Button
              label={count > 0 ? t(`points.staff.${verb}Points`, { count }) : t(`points.staff.${verb}`)}
              isLoading={adjust.isPending}
              isDisabled={isOverdraft}
              onPress={submit}
            />
          </>
        }
      >
        <SegmentedTabs
          options={[
            { value: 1, label: t('points.staff.add') },
            { value: -1, label: t('points.staff.takeOff') },
          ]}
          value={sign}
          onChange={chooseSign}
        />
        <NumberField control={form.control} name="points" label={t('points.staff.points')} />
        <TextField control={form.control} name="reason" label={t('points.entry.reason')} hint={t('points.staff.reasonHint')} multiline />
        {malls.length > 1 && <SelectField control={form.control} name="mallId" label={t('points.filter.mall')} options={malls} />}
        {newBalance >= 0 && <DetailRow label={t('points.staff.newBalance')}>{t('common.points', { count: newBalance })}</DetailRow>}
      </Sheet>
      <UnsavedGuard control={form.control} />
    </>
  );
}
