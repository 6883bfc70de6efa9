import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ChipsField } from '../../../components/form/ChipsField';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { DiscardDialog } from '../../../components/form/UnsavedGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { Sheet } from '../../../components/Sheet';
import { type VoucherTemplate, voucherTemplateInputSchema } from '../../../domain/vouchers/voucher';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useCreateTemplate, useUpdateTemplate } from '../../../hooks/vouchers/useVoucherTemplates';

const BLANK = { title: '', terms: '', totalLimit: 100, perMemberLimit: 1, validDays: 14 };

interface TemplateSheetProps {
  /** The one to edit. */
  template?: VoucherTemplate;
  /** The malls that a new one starts with, in place of all the staff member's. */
  mallIds?: string[];
  onSaved: (template: VoucherTemplate) => void;
  onClose: () => void;
}

export function TemplateSheet({ template, mallIds, onSaved, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const malls = useStaffMalls().map(mall => ({ value: mall.id, label: mall.name }));
  const { control, handleSubmit, formState } = useZodForm(
    voucherTemplateInputSchema,
    template ?? { ...BLANK, mallIds: mallIds ?? malls.map(mall => mall.value) }
  );
  const { isDirty, isSubmitting } = formState;
  const [create, update] = [useCreateTemplate(), useUpdateTemplate()];
  const [isLeaving, setIsLeaving] = useState(false);

  const save = handleSubmit(async body => {
    const { data } = await (template ? update.run({ params: { id: template.id }, body }) : create.run({ body }));
    if (!data) return;
    onSaved(data);
    onClose();
  });

  const footer = (
    <>
      <ErrorBanner error={create.error ?? update.error} />
      <Button label={t('common.save')} isLoading={isSubmitting} onPress={save} />
    </>
  );
  const title = t(template ? 'vouchers.templates.edit' : 'vouchers.templates.create');
  return (
    <Sheet isOpen title={title} footer={footer} onClose={isDirty ? () => setIsLeaving(true) : onClose}>
      {Boolean(template?.issued) && <Banner message={t('vouchers.templates.issuedKeep')} />}
      <TextField control={control} name="title" label={t('vouchers.templates.title')} />
      <TextField control={control} name="terms" label={t('vouchers.terms')} hint={t('vouchers.templates.termsHint')} multiline isOptional />
      <NumberField control={control} name="totalLimit" label={t('vouchers.templates.totalLimit')} />
      <NumberField control={control} name="perMemberLimit" label={t('vouchers.templates.perMemberLimit')} />
      <NumberField control={control} name="validDays" label={t('vouchers.templates.validDays')} />
      <ChipsField control={control} name="mallIds" label={t('promos.where')} options={malls} />
      <DiscardDialog isOpen={isLeaving} onDiscard={onClose} onKeep={() => setIsLeaving(false)} />
    </Sheet>
  );
}
