import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/form/FormSheet';
import { useZodForm } from '../../components/form/useZodForm';
import { Row } from '../../components/Stack';
import { nameOfPeriod, PERIOD_NAMES, periodsOn } from '../../domain/common/namedPeriods';
import { type Days, daysSchema } from '../../domain/reports/reports';

const periodSchema = daysSchema.refine(({ from, to }) => from <= to, { path: ['to'], error: 'endsBeforeStart' });

interface PeriodSheetProps {
  today: string;
  days: Days;
  onChoose: (days: Days) => void;
  onClose: () => void;
}

export function PeriodSheet({ today, days, onChoose, onClose }: PeriodSheetProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(periodSchema, days);
  const confirm = { label: t('reports.period.apply'), onPress: handleSubmit(chosen => onChoose(chosen)) };
  return (
    <FormSheet title={t('points.filter.period')} confirm={confirm} error={null} hasTypedText={false} onClose={onClose}>
      <Row wrap>
        {PERIOD_NAMES.map(name => (
          <Chip
            key={name}
            label={t(`points.filter.periods.${name}`)}
            isSelected={name === nameOfPeriod(today, days)}
            onPress={() => onChoose(periodsOn(today)[name])}
          />
        ))}
      </Row>
      <DateField control={control} name="from" label={t('reports.period.from')} />
      <DateField control={control} name="to" label={t('reports.period.to')} />
    </FormSheet>
  );
}
