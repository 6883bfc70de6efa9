import { type ReactNode, useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/form/NumberField';
import { Select, SelectField } from '../../../components/form/Select';
import { Toggle } from '../../../components/form/Toggle';
import { type Recipe, type Treat, treatOf, TREATS, USUAL_RULES } from '../../../domain/promos/recipes';
import type { PromoForm } from './promoForm';
import { Section } from './Section';
import { VoucherFields } from './VoucherFields';

const USUAL_TIMES = [1.5, 2, 3, 4, 5, 10];

/** The cap and the budget. A bonus that is given once has a cap that follows its points. */
function PointLimits({ form: { control, setValue } }: { form: PromoForm }) {
  const { t } = useTranslation();
  const earning = useWatch({ control, name: 'earning' });
  const points = earning?.kind === 'bonus' ? earning.points : undefined;
  const cap = earning?.maxPointsPerMember;
  const [isOnce, setIsOnce] = useState(points !== undefined && cap === points);
  useEffect(() => {
    if (isOnce && points && cap !== points) setValue('earning.maxPointsPerMember', points, { shouldDirty: true });
  }, [isOnce, points, cap, setValue]);

  function changeOnce(isChosen: boolean) {
    setIsOnce(isChosen);
    if (!isChosen) setValue('earning.maxPointsPerMember', null, { shouldDirty: true });
  }

  return (
    <>
      {earning?.kind === 'bonus' && <Toggle label={t('promos.rule.once')} value={isOnce} onChange={changeOnce} />}
      {!isOnce && <NumberField control={control} name="earning.maxPointsPerMember" label={t('promos.rule.cap')} isOptional />}
      <NumberField
        control={control}
        name="earning.budgetPoints"
        label={t('promos.rule.budget')}
        hint={t('promos.rule.budgetHint')}
        isOptional
      />
    </>
  );
}

interface RuleFieldsProps {
  form: PromoForm;
  recipe: Recipe;
  /** The vouchers that this promo has given already. */
  issuedHere: number;
  children: ReactNode;
}

/** What the promo gives. */
export function RuleFields({ form, recipe, issuedHere, children }: RuleFieldsProps) {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [earning, templateId] = useWatch({ control, name: ['earning', 'voucherTemplateId'] });
  const treat = treatOf({ earning });
  const givesPoints = treat === 'multiplier' || treat === 'bonus';
  const times = [...new Set([...USUAL_TIMES, ...(earning?.kind === 'multiplier' ? [earning.times] : [])])].sort((a, b) => a - b);

  function changeTreat(chosen: Treat) {
    if (chosen === treat) return;
    const rule = USUAL_RULES[chosen];
    setValue('earning', rule?.kind === 'bonus' ? { ...rule, maxPointsPerMember: rule.points } : rule && { ...rule }, { shouldDirty: true });
    setValue('voucherTemplateId', null, { shouldDirty: true });
  }

  return (
    <Section title={t(`promos.recipes.name.${recipe}`)}>
      {recipe === 'welcome' && <NumberField control={control} name="audience.joinedWithinDays" label={t('promos.rule.joinedWithinDays')} />}
      {recipe === 'winBack' && <NumberField control={control} name="audience.lapsedDays" label={t('promos.rule.lapsedDays')} />}
      {!TREATS.some(kind => kind === recipe) && (
        <Select
          label={t('promos.rule.treat')}
          options={TREATS.map(value => ({ value, label: t(`promos.recipes.name.${value}`) }))}
          value={treat}
          onChange={changeTreat}
        />
      )}
      {treat === 'multiplier' && (
        <SelectField
          control={control}
          name="earning.times"
          label={t('promos.rule.times')}
          hint={t('promos.rule.timesHint')}
          options={times.map(value => ({ value, label: t('promos.sentence.multiplier', { times: value }) }))}
        />
      )}
      {treat === 'bonus' && <NumberField control={control} name="earning.points" label={t('promos.rule.points')} />}
      {treat === 'voucher' && (
        <NumberField control={control} name="earning.spendIdr" label={t('promos.rule.spend')} hint={t('promos.rule.spendHint')} isMoney />
      )}
      {givesPoints && <PointLimits key={treat} form={form} />}
      {(!givesPoints || templateId) && <VoucherFields form={form} isRequired={treat === 'voucher'} issuedHere={issuedHere} />}
      {children}
    </Section>
  );
}
