import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useScreenSize } from '../../contexts/useScreenSize';
import { dateSchema } from '../../domain/api/schemas';
import { dateIn, instantAt, TIME_ZONES, type TimeZone, wallClock } from '../../domain/common/time';
import { Row, Stack } from '../Stack';
import { Field } from './Field';
import { MomentInput } from './MomentInput';
import { type FieldProps, useField } from './useField';

interface Parts {
  date: string | null;
  time: string | null;
}

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output> & {
  zone: TimeZone;
  /** The chosen minute counts to its last second, so that 23:59 covers the whole day. */
  isEnd?: boolean;
  /** Asks only for the date, and takes its first or last minute. */
  isWholeDay?: boolean;
};

/** An ISO instant, entered as the date and time in that zone. Null until both are given. */
export function DateTimeField<Values extends FieldValues, Output>(props: DateTimeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, labelling } = useField(props);
  const { label, zone, isEnd, isWholeDay } = props;
  const [unfinished, setUnfinished] = useState<Parts>({ date: null, time: null });
  const parts: Parts = field.value ? { date: dateIn(field.value, zone), time: wallClock(field.value, zone).format('HH:mm') } : unfinished;
  const zoneLabel = TIME_ZONES[zone].label;
  const isInvalid = Boolean(labelling.error);
  const { isCramped } = useScreenSize();
  const Line = isCramped ? Stack : Row;

  function change(changes: Partial<Parts>) {
    const { date, time } = { ...parts, ...changes, ...(isWholeDay && { time: isEnd ? '23:59' : '00:00' }) };
    setUnfinished({ date, time });
    const isWhole = date && time && dateSchema.safeParse(date).success;
    field.onChange(isWhole ? instantAt(date, `${time}:${isEnd ? '59' : '00'}`, zone).toISOString() : null);
  }

  return (
    <Field {...labelling} label={isWholeDay ? label : `${label} (${zoneLabel})`}>
      <Line gap="sm">
        <Stack grow={!isCramped}>
          <MomentInput
            mode="date"
            label={t('common.dateTime.date', { label })}
            value={parts.date}
            onChange={date => change({ date })}
            isInvalid={isInvalid}
          />
        </Stack>
        {!isWholeDay && (
          <Stack grow={!isCramped}>
            <MomentInput
              mode="time"
              label={t('common.dateTime.time', { label, zone: zoneLabel })}
              value={parts.time}
              onChange={time => change({ time })}
              isInvalid={isInvalid}
            />
          </Stack>
        )}
      </Line>
    </Field>
  );
}
