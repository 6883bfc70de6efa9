import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FieldNote } from '../../../components/form/Field';
import { MomentInput } from '../../../components/form/MomentInput';
import { Toggle } from '../../../components/form/Toggle';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row, Stack } from '../../../components/Stack';
import { makeStyles } from '../../../contexts/ThemeContext';
import { useFormat } from '../../../contexts/useFormat';
import { TIME_ZONES, type TimeZone } from '../../../domain/common/time';
import { hoursOn } from '../../../domain/malls/openingHours';
import { type DayHours, WEEKDAYS } from '../../../domain/malls/tenant';
import { type TenantFormInput, type TenantFormOutput, USUAL_HOURS } from './tenantFormValues';

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function DayRow({ weekday, hours, onChange }: { weekday: number; hours: DayHours; onChange: (hours: DayHours) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const day = useFormat().weekday(weekday);
  const isOpen = hours !== 'closed';
  return (
    <Stack gap="xs">
      <Row wrap>
        <Stack style={styles.day}>
          <Toggle kind="checkbox" label={day} value={isOpen} onChange={opens => onChange(opens ? USUAL_HOURS : 'closed')} />
        </Stack>
        {isOpen ? (
          <Row style={styles.times}>
            {(['open', 'close'] as const).map(end => (
              <Stack key={end} grow>
                <MomentInput
                  mode="time"
                  label={t(`directory.editor.${end}s`, { day })}
                  value={hours[end] || null}
                  isInvalid={!hours[end]}
                  onChange={time => onChange({ ...hours, [end]: time ?? '' })}
                />
              </Stack>
            ))}
          </Row>
        ) : (
          <FieldNote hint={t('directory.hours.closed')} />
        )}
      </Row>
      {isOpen && !(hours.open && hours.close) && <FieldNote error={t('validation.time')} />}
    </Stack>
  );
}

export function HoursField({ control, zone }: { control: Control<TenantFormInput, unknown, TenantFormOutput>; zone: TimeZone }) {
  const { t } = useTranslation();
  const { value: week, onChange } = useController({ control, name: 'hours' }).field;
  const copyMonday = () => onChange(Object.fromEntries(WEEKDAYS.map(day => [day, hoursOn(week, 1)])));
  return (
    <Stack gap="sm">
      <SectionHeader title={`${t('directory.hours.title')} (${TIME_ZONES[zone].label})`} />
      <FieldNote hint={t('directory.editor.hoursHint')} />
      {FROM_MONDAY.map(day => (
        <DayRow key={day} weekday={day} hours={hoursOn(week, day)} onChange={hours => onChange({ ...week, [day]: hours })} />
      ))}
      <Button variant="text" label={t('directory.editor.copyHours')} onPress={copyMonday} />
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ day: { minWidth: 130 }, times: { flexGrow: 1, flexBasis: 260 } }));
