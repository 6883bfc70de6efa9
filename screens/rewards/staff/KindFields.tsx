import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { Select, SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { useFormat } from '../../../contexts/useFormat';
import type { TimeZone } from '../../../domain/common/time';
import { PICK_UP_DAYS, type RewardInput } from '../../../domain/rewards/reward';
import { useStaffRewards } from '../../../hooks/rewards/useRewards';
import { useVoucherTemplates } from '../../../hooks/vouchers/useVoucherTemplates';
import { describeLimits } from '../../vouchers/staff/describeLimits';

type RewardForm = UseFormReturn<RewardInput, unknown, RewardInput>;

export function TemplateField({ form, mallIds }: { form: RewardForm; mallIds: string[] }) {
  const { t } = useTranslation();
  const chosenId = useWatch({ control: form.control, name: 'voucherTemplateId' });
  const options = useVoucherTemplates()
    .items.filter(template => template.id === chosenId || mallIds.every(id => template.mallIds.includes(id)))
    .map(template => ({ value: template.id, label: template.title, detail: describeLimits(t, template) }));
  return (
    <SelectField
      control={form.control}
      name="voucherTemplateId"
      label={t('promos.editor.template')}
      hint={chosenId ? t('rewards.staff.chosenTemplateHint') : t('rewards.staff.templateHint', { days: PICK_UP_DAYS })}
      options={options}
      isOptional
    />
  );
}

export function DrawFields({ form: { control, setValue }, zone }: { form: RewardForm; zone: TimeZone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const drawId = useWatch({ control, name: 'drawId' }) ?? null;
  const draws = new Map(useStaffRewards().items.flatMap(({ draw }) => (draw ? [[draw.id, draw] as const] : [])));
  const known = [...draws.values()].map(({ id, name, closesAt }) => ({ value: id, label: name, detail: format.dateTime(closesAt, zone) }));

  function choose(id: string | null) {
    const draw = draws.get(id ?? '');
    setValue('drawId', id, { shouldDirty: true });
    setValue('drawName', draw?.name ?? '');
    setValue('drawClosesAt', draw?.closesAt ?? null);
  }

  const options = [{ value: null, label: t('rewards.staff.newDraw') }, ...known];
  const hint = drawId ? t('rewards.staff.drawHint', { id: drawId }) : t('rewards.staff.newDrawHint');
  return (
    <>
      <Select label={t('rewards.staff.draw')} hint={hint} options={options} value={drawId} onChange={choose} />
      <TextField
        control={control}
        name="drawName"
        label={t('rewards.staff.drawName')}
        placeholder={draws.get(drawId ?? '')?.name}
        isOptional
      />
      <DateTimeField
        control={control}
        name="drawClosesAt"
        label={t('rewards.staff.drawCloses')}
        hint={t('rewards.staff.drawClosesHint')}
        zone={zone}
        isEnd
        isOptional
      />
    </>
  );
}
