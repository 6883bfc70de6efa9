import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { useTheme } from '../../contexts/ThemeContext';
import { useFormat } from '../../contexts/useFormat';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerButton } from './PickerButton';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm. */
  value: string | null;
  onChange: (value: string | null) => void;
  min?: string;
  max?: string;
  isInvalid?: boolean;
  isClearable?: boolean;
}

/** The platform's own picker for a date or a time of day. */
export function MomentInput({ mode, label, value, onChange, min, max, isInvalid = false, isClearable }: MomentInputProps) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { isDark } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);
  const isDate = mode === 'date';
  const today = dayjs().format('YYYY-MM-DD');
  // The picker knows a zone's old offsets, such as Jakarta's +7:30 until 1964, and Hermes only today's. At noon they agree on the date.
  const toDate = (text: string) => dayjs(isDate ? `${text}T12:00` : `${today}T${text}`).toDate();
  // Android's picker starts in 1970 unless it is given an earlier limit.
  const limits = isDate ? { minimumDate: toDate(min ?? '1900-01-01'), maximumDate: max ? toDate(max) : undefined } : {};

  function finish(picked: Date | null) {
    setDraft(null);
    onChange(picked && dayjs(picked).format(isDate ? 'YYYY-MM-DD' : 'HH:mm'));
  }

  function open() {
    Keyboard.dismiss();
    const start = toDate(value ?? (isDate ? (max ?? today) : dayjs().format('HH:mm')));
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      ...limits,
      onValueChange: (_event, picked) => finish(picked),
      ...(isClearable && { neutralButton: { label: t('common.clear') }, onNeutralButtonPress: () => finish(null) }),
    });
  }

  const text = value ? (isDate ? format.date(value) : format.clock(value)) : undefined;
  return (
    <>
      <PickerButton label={label} text={text} icon={isDate ? 'event' : 'schedule'} isInvalid={isInvalid} onPress={open} />
      {draft && (
        <Sheet isOpen title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={draft}
            {...limits}
            locale={i18n.language}
            themeVariant={isDark ? 'dark' : 'light'}
            onValueChange={(_event, picked) => setDraft(picked)}
          />
          <Button label={t('common.done')} onPress={() => finish(draft)} />
          {isClearable && <Button variant="text" label={t('common.clear')} onPress={() => finish(null)} />}
        </Sheet>
      )}
    </>
  );
}
