import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, useCategoryOptions } from '../../../components/form/ChipsField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { ImageField } from '../../../components/form/ImageField';
import { PeriodOverNotice } from '../../../components/form/PeriodOverNotice';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { ToggleField } from '../../../components/form/Toggle';
import { limitingParts } from '../../../domain/promos/terms';
import { useNow } from '../../../hooks/device/useNow';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useTenantOptions } from '../../directory/useTenantOptions';
import { MinTierField } from './MinTierField';
import type { PromoForm } from './promoForm';
import { Section } from './Section';

export function ContentFields({ form: { control } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const categories = useCategoryOptions();
  const pays = Boolean(useWatch({ control, name: 'earning' }));
  return (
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
      {!pays && <SelectField control={control} name="category" label={t('promos.category')} options={categories} isOptional />}
      <ToggleField control={control} name="featured" label={t('promos.editor.featured')} />
    </Section>
  );
}

export function PlaceFields({ form: { control } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const [mallIds, tenantId, templateId, earning, endsAt] = useWatch({
    control,
    name: ['mallIds', 'tenantId', 'voucherTemplateId', 'earning', 'endsAt'],
  });
  const { zone } = useMallsOf(mallIds);
  const malls = useStaffMalls().map(mall => ({ value: mall.id, label: mall.name }));
  const tenants = useTenantOptions(mallIds, [tenantId]);
  return (
    <Section title={t('promos.editor.whereAndWhen')}>
      <ChipsField control={control} name="mallIds" label={t('promos.editor.malls')} options={malls} />
      {(!earning || tenantId || templateId) && (
        <SelectField control={control} name="tenantId" label={t('nav.tenant')} options={tenants} isOptional />
      )}
      {tenantId && templateId ? (
        <ToggleField control={control} name="bindsVoucher" label={t('promos.editor.binds')} hint={t('promos.editor.bindsHint')} />
      ) : null}
      <DateTimeField control={control} name="startsAt" label={t('promos.editor.starts')} zone={zone} isWholeDay={Boolean(earning)} />
      <DateTimeField control={control} name="endsAt" label={t('promos.editor.ends')} zone={zone} isWholeDay={Boolean(earning)} isEnd />
      <PeriodOverNotice endsAt={endsAt} now={useNow()} />
    </Section>
  );
}

export function AudienceFields({ form: { control } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const hasAudience = limitingParts(useWatch({ control, name: 'audience' })) !== null;
  return (
    <Section title={t('promos.editor.audience')}>
      {!hasAudience && (
        <ToggleField control={control} name="memberOnly" label={t('promos.membersOnly')} hint={t('promos.editor.memberOnlyHint')} />
      )}
      <MinTierField control={control} name="minTier" hint={t('promos.editor.minTierHint')} />
      <ChipsField
        control={control}
        name="audience.interests"
        label={t('promos.editor.interests')}
        hint={t('promos.editor.interestsHint')}
        options={useCategoryOptions()}
        isOptional
      />
    </Section>
  );
}
