import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateTimeField } from '../../../components/form/DateTimeField';
import { EditorSheet } from '../../../components/form/EditorSheet';
import { ImageField } from '../../../components/form/ImageField';
import { NumberField } from '../../../components/form/NumberField';
import { PeriodOverNotice } from '../../../components/form/PeriodOverNotice';
import { SelectField } from '../../../components/form/Select';
import { TextField } from '../../../components/form/TextField';
import { useStaleGuard } from '../../../components/form/useStaleGuard';
import { useZodForm } from '../../../components/form/useZodForm';
import { addMonths, dateIn, instantAt } from '../../../domain/common/time';
import type { Mall } from '../../../domain/malls/mall';
import { type Reward, REWARD_KINDS, rewardFormSchema, type RewardInput } from '../../../domain/rewards/reward';
import { useNow } from '../../../hooks/device/useNow';
import { useStaffMalls } from '../../../hooks/malls/useMall';
import { useMallsOf } from '../../../hooks/malls/useMallsOf';
import { useWorkMall } from '../../../hooks/malls/useWorkMall';
import { useRewardWrites } from '../../../hooks/rewards/useRewards';
import { MinTierField } from '../../promos/staff/MinTierField';
import { KIND_ICONS } from '../RewardSummary';
import { DrawFields, TemplateField } from './KindFields';

/** Gifts are few, so one member should not take them all. */
const USUAL_LIMITS = { gift: 1, voucher: null, draw_entry: null };

function blankReward({ id, timeZone }: Mall, now: Date): Partial<RewardInput> {
  const today = dateIn(now, timeZone);
  const [startsAt, endsAt] = [instantAt(today, '00:00', timeZone), instantAt(addMonths(today, 3), '23:59:59', timeZone)];
  const period = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
  return { kind: 'gift', mallIds: [id], title: '', description: '', perMemberLimit: USUAL_LIMITS.gift, ...period };
}

/** What merely follows the reward is left blank, so that it goes on following. */
const ownChoices = ({ id, title, endsAt, voucherTemplateId, template, draw }: Reward) => ({
  voucherTemplateId: template?.rewardId === id ? null : voucherTemplateId,
  drawName: draw?.name === title ? '' : draw?.name,
  drawClosesAt: draw?.closesAt === endsAt ? null : draw?.closesAt,
});

export function RewardEditor({ reward, onClose }: { reward?: Reward; onClose: () => void }) {
  const { t } = useTranslation();
  const { create, update, archive } = useRewardWrites();
  const now = useNow();
  const blank = blankReward(useWorkMall(), now);
  // The stock stays as it was first shown, since a save moves it by the difference.
  const valuesOf = (stored: Reward) => ({ ...stored, ...ownChoices(stored), stock: reward?.stock });
  const form = useZodForm(rewardFormSchema, reward ? valuesOf(reward) : blank);
  const { guard } = useStaleGuard(form, reward, valuesOf);
  const stockSaved = useRef(reward?.stock);

  async function save(body: RewardInput, was?: Reward) {
    const outcome = await (was
      ? update({ params: { id: was.id }, body: { ...body, stockWas: stockSaved.current, was } })
      : create({ body }));
    if (outcome.ok) stockSaved.current = body.stock;
    return outcome;
  }

  const { control } = form;
  const [kind, mallIds, endsAt] = useWatch({ control, name: ['kind', 'mallIds', 'endsAt'] });
  const isLimitUsual = !reward && !form.formState.touchedFields.perMemberLimit;
  useEffect(() => void (isLimitUsual && form.setValue('perMemberLimit', USUAL_LIMITS[kind])), [form, isLimitUsual, kind]);
  const { zone } = useMallsOf(mallIds);
  const malls = useStaffMalls().map(({ id, name }) => ({ value: id, label: name }));
  const kinds = REWARD_KINDS.map(value => ({ value, label: t(`rewards.kinds.${value}`), icon: KIND_ICONS[value] }));
  return (
    <EditorSheet
      title={t(reward ? 'rewards.staff.edit' : 'rewards.staff.create')}
      form={form}
      onSave={body => guard(was => save(body, was))}
      archive={reward && { message: t('rewards.staff.archive'), run: () => archive({ params: { id: reward.id } }) }}
      onClose={onClose}
    >
      {!reward && <SelectField control={control} name="kind" label={t('rewards.staff.kind')} options={kinds} />}
      <TextField control={control} name="title" label={t('rewards.staff.title')} />
      <TextField control={control} name="description" label={t('rewards.staff.description')} multiline isOptional />
      <ImageField control={control} name="imageKey" kind="reward" label={t('promos.editor.image')} isOptional />
      <NumberField control={control} name="costPoints" label={t('rewards.staff.cost')} />
      <NumberField control={control} name="stock" label={t('rewards.staff.stock')} hint={reward && t('rewards.staff.stockHint')} />
      <NumberField
        control={control}
        name="perMemberLimit"
        label={t('vouchers.templates.perMemberLimit')}
        hint={t('rewards.staff.limitHint')}
        isOptional
      />
      <MinTierField control={control} name="minTier" hint={t('rewards.staff.minTierHint')} />
      <ChipsField control={control} name="mallIds" label={t('promos.editor.malls')} options={malls} />
      <DateTimeField control={control} name="startsAt" label={t('promos.editor.starts')} zone={zone} />
      <DateTimeField control={control} name="endsAt" label={t('promos.editor.ends')} zone={zone} isEnd />
      <PeriodOverNotice endsAt={endsAt} now={now} />
      {kind === 'voucher' && <TemplateField form={form} mallIds={mallIds} />}
      {kind === 'draw_entry' && <DrawFields form={form} zone={zone} />}
    </EditorSheet>
  );
}
