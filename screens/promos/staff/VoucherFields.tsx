import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/form/Select';
import { Row } from '../../../components/Stack';
import { dateIn } from '../../../domain/common/time';
import type { VoucherTemplate } from '../../../domain/vouchers/voucher';
import { useNow } from '../../../hooks/device/useNow';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { describeLimits } from '../../vouchers/staff/describeLimits';
import { TemplateSheet } from '../../vouchers/staff/TemplateSheet';
import type { PromoForm } from './promoForm';

/** What would keep members from getting a template's voucher through this promo. */
function TemplateWarnings({ template, mallIds, issuedHere }: { template: VoucherTemplate; mallIds: string[]; issuedHere: number }) {
  const { t } = useTranslation();
  const lacking = useMallsOf(mallIds.filter(id => !template.mallIds.includes(id))).names;
  const today = dateIn(useNow(), useMallsOf(template.mallIds).zone);
  const elsewhere = template.issued - issuedHere;
  return (
    <>
      {lacking ? <Banner tone="error" message={t('promos.rule.templateNotAt', { malls: lacking })} /> : null}
      {template.lastDay && template.lastDay < today ? <Banner tone="warning" message={t('vouchers.templates.lastDayPassed')} /> : null}
      {elsewhere > 0 && (
        <Banner tone="warning" message={t('promos.rule.templateInUse', { count: elsewhere, limit: template.perMemberLimit })} />
      )}
    </>
  );
}

export function VoucherFields({ form, isRequired, issuedHere }: { form: PromoForm; isRequired: boolean; issuedHere: number }) {
  const { t } = useTranslation();
  const { control, setValue, formState } = form;
  const [mallIds, templateId] = useWatch({ control, name: ['mallIds', 'voucherTemplateId'] });
  const [sheet, setSheet] = useState<'new' | 'edit' | null>(null);
  const templates = useVoucherTemplates().items;
  const chosen = templates.find(({ id }) => id === templateId);
  const options = templates
    .filter(template => template === chosen || mallIds.every(id => template.mallIds.includes(id)))
    .map(template => ({ value: template.id, label: template.title, detail: describeLimits(t, template) }));
  const isAsOpened = templateId === formState.defaultValues?.voucherTemplateId;
  return (
    <>
      <SelectField
        control={control}
        name="voucherTemplateId"
        label={t('promos.editor.template')}
        hint={chosen && describeLimits(t, chosen)}
        options={options}
        isOptional={!isRequired}
      />
      {chosen && <TemplateWarnings template={chosen} mallIds={mallIds} issuedHere={isAsOpened ? issuedHere : 0} />}
      <Row wrap>
        <Button variant="secondary" size="small" icon="add" label={t('vouchers.templates.create')} onPress={() => setSheet('new')} />
        {chosen && <Button variant="text" size="small" label={t('vouchers.templates.edit')} onPress={() => setSheet('edit')} />}
      </Row>
      {sheet && (
        <TemplateSheet
          template={sheet === 'edit' ? chosen : undefined}
          mallIds={mallIds}
          onSaved={({ id }) => setValue('voucherTemplateId', id, { shouldDirty: true })}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
