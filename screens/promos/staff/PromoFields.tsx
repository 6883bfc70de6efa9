import { type ReactNode, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChipsField, useCategoryOptions } from '../../../components/form/ChipsField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { ImageField } from '../../../components/form/ImageField';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/Toggle';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TIERS } from '../../../domain/points/tiers';
import type { PromoInput } from '../../../domain/promos/promo';
import { useTenants } from '../../../hooks/directory/useTenants';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { describeLimits } from '../../vouchers/staff/describeLimits';
import { TemplateSheet } from '../../vouchers/staff/TemplateSheet';

type PromoForm = UseFormReturn<PromoInput, unknown, PromoInput>;

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Stack>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}

function VoucherFields({ form: { control, setValue } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const [mallIds, templateId] = useWatch({ control, name: ['mallIds', 'voucherTemplateId'] });
  const [sheet, setSheet] = useState<'new' | 'edit' | null>(null);
  const templates = useVoucherTemplates().items;
  const chosen = templates.find(({ id }) => id === templateId);
  const options = templates
    .filter(template => template === chosen || template.mallIds.some(id => mallIds.includes(id)))
    .map(template => ({ value: template.id, label: template.title, detail: describeLimits(t, template) }));
  return (
    <Section title={t('nav.voucher')}>
      <SelectField
        control={control}
        name="voucherTemplateId"
        label={t('promos.editor.template')}
        hint={chosen && describeLimits(t, chosen)}
        options={options}
        isOptional
      />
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
    </Section>
  );
}

export function PromoFields({ form }: { form: PromoForm }) {
  const { t } = useTranslation();
  const { control } = form;
  const [mallIds, tenantId] = useWatch({ control, name: ['mallIds', 'tenantId'] });
  const { zone } = useMallsOf(mallIds);
  const malls = useStaffMalls().map(mall => ({ value: mall.id, label: mall.name }));
  const tenants = useTenants()
    .items.filter(tenant => mallIds.includes(tenant.mallId) || tenant.id === tenantId)
    .map(tenant => ({ value: tenant.id, label: tenant.name, detail: tenant.unit }));
  const tiers = TIERS.slice(1).map(tier => ({ value: tier, label: t(`promos.tiers.${tier}`) }));
  return (
    <>
      <Section title={t('promos.editor.content')}>
        <TextField control={control} name="title" label={t('promos.editor.title')} />
        <TextField control={control} name="body" label={t('promos.editor.body')} multiline isOptional />
        <ImageField
          control={control}
          name="imageKey"
          kind="promo"
          label={t('promos.editor.image')}
          hint={t('promos.editor.imageHint')}
          isOptional
        />
        <SelectField control={control} name="category" label={t('promos.category')} options={useCategoryOptions()} isOptional />
        <ToggleField control={control} name="featured" label={t('promos.editor.featured')} />
      </Section>
      <Section title={t('promos.editor.whereAndWhen')}>
        <ChipsField control={control} name="mallIds" label={t('promos.editor.malls')} options={malls} />
        <SelectField control={control} name="tenantId" label={t('nav.tenant')} options={tenants} isOptional />
        <DateTimeField control={control} name="startsAt" label={t('promos.editor.starts')} zone={zone} />
        <DateTimeField control={control} name="endsAt" label={t('promos.editor.ends')} zone={zone} isEnd />
      </Section>
      <Section title={t('promos.editor.audience')}>
        <ToggleField control={control} name="memberOnly" label={t('promos.membersOnly')} hint={t('promos.editor.memberOnlyHint')} />
        <SelectField
          control={control}
          name="minTier"
          label={t('promos.editor.minTier')}
          hint={t('promos.editor.minTierHint')}
          placeholder={t('promos.tiers.silver')}
          options={tiers}
          isOptional
        />
      </Section>
      <VoucherFields form={form} />
    </>
  );
}
