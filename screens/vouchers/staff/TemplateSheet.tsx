import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { EditorSheet } from '../../../components/form/EditorSheet';
import { MultiSelectField } from '../../../components/form/MultiSelectField';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { useStaleGuard } from '../../../components/form/useStaleGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { dateIn } from '../../../domain/common/time';
import { type VoucherTemplate, voucherTemplateInputSchema } from '../../../domain/vouchers/voucher';
import { useNow } from '../../../hooks/device/useNow';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useCreateTemplate, useUpdateTemplate } from '../../../hooks/vouchers/useVoucherTemplates';
import { useTenantOptions } from '../../directory/useTenantOptions';

const BLANK = { title: '', terms: '', tenantIds: [], totalLimit: 100, perMemberLimit: 1, validDays: 14 };

interface TemplateSheetProps {
  /** The one to edit. */
  template?: VoucherTemplate;
  /** The malls that a new one starts with, in place of all the staff member's. */
  mallIds?: string[];
  onSaved?: (template: VoucherTemplate) => void;
  onClose: () => void;
}

export function TemplateSheet({ template, mallIds, onSaved, onClose }: TemplateSheetProps) {
  const { t } = useTranslation();
  const malls = useStaffMalls().map(mall => ({ value: mall.id, label: mall.name }));
  const form = useZodForm(voucherTemplateInputSchema, template ?? { ...BLANK, mallIds: mallIds ?? malls.map(mall => mall.value) });
  const { guard } = useStaleGuard(form, template, stored => stored);
  const { control } = form;
  const [chosenMallIds = [], tenantIds = [], lastDay] = useWatch({ control, name: ['mallIds', 'tenantIds', 'lastDay'] });
  const today = dateIn(useNow(), useMallsOf(chosenMallIds).zone);
  const [create, update] = [useCreateTemplate(), useUpdateTemplate()];

  async function save(body: z.output<typeof voucherTemplateInputSchema>) {
    const outcome = await guard(was => (was ? update.run({ params: { id: was.id }, body: { ...body, was } }) : create.run({ body })));
    if (outcome.ok) onSaved?.(outcome.data);
    return outcome;
  }

  return (
    <EditorSheet
      title={t(template ? 'vouchers.templates.edit' : 'vouchers.templates.create')}
      form={form}
      onSave={save}
      savedMessage={t('vouchers.templates.saved')}
      onClose={onClose}
    >
      {Boolean(template?.issued) && <Banner message={t('vouchers.templates.issuedKeep')} />}
      <TextField control={control} name="title" label={t('vouchers.templates.title')} />
      <TextField control={control} name="terms" label={t('vouchers.terms')} hint={t('vouchers.templates.termsHint')} multiline isOptional />
      <NumberField
        control={control}
        name="valueIdr"
        label={t('vouchers.templates.value')}
        hint={t('vouchers.templates.valueHint')}
        isMoney
        isOptional
      />
      <NumberField control={control} name="minSpendIdr" label={t('vouchers.minSpend')} isMoney isOptional />
      <NumberField control={control} name="totalLimit" label={t('vouchers.templates.totalLimit')} />
      <NumberField control={control} name="perMemberLimit" label={t('vouchers.templates.perMemberLimit')} />
      <NumberField control={control} name="validDays" label={t('vouchers.templates.validDays')} />
      <DateField
        control={control}
        name="lastDay"
        label={t('vouchers.lastDay')}
        hint={t(lastDay && lastDay < today ? 'vouchers.templates.lastDayPassed' : 'vouchers.templates.lastDayHint')}
        isOptional
      />
      <ChipsField control={control} name="mallIds" label={t('promos.where')} options={malls} />
      <MultiSelectField
        control={control}
        name="tenantIds"
        label={t('vouchers.templates.tenants')}
        hint={t('vouchers.templates.tenantsHint')}
        placeholder={t('promos.scope.allTenants')}
        options={useTenantOptions(chosenMallIds, tenantIds)}
        isOptional
      />
    </EditorSheet>
  );
}
