import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../contexts/useFormat';
import { Button } from '../Button';
import type { Option } from '../Chip';
import { toggled } from './ChipsField';
import { Field } from './Field';
import { PickerButton } from './PickerButton';
import { OptionsSheet } from './Select';
import { type FieldProps, useField } from './useField';

const MAX_NAMED = 3;

/** Any number of options from a long list, as an array. */
export function MultiSelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<string>[]; placeholder: string }
) {
  const { t } = useTranslation();
  const format = useFormat();
  const { field, labelling } = useField(props);
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, placeholder } = props;
  const chosen: string[] = field.value ?? [];
  const names = options.filter(({ value }) => chosen.includes(value)).map(option => option.label);
  const counted = t('common.chosen', { count: chosen.length });
  const text = names.length > MAX_NAMED || names.length < chosen.length ? counted : format.list(names);
  const close = () => setIsOpen(false);
  const footer = (
    <>
      <Button label={`${t('common.done')} · ${counted}`} onPress={close} />
      {chosen.length > 0 && <Button variant="text" label={t('common.chooseNone')} onPress={() => field.onChange([])} />}
    </>
  );
  return (
    <Field {...labelling}>
      <PickerButton
        {...{ label, placeholder }}
        text={text || undefined}
        icon="expand-more"
        isInvalid={Boolean(labelling.error)}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        {...{ isOpen, options, chosen, footer }}
        isMultiple
        title={label}
        onClose={close}
        onChoose={value => field.onChange(toggled(chosen, value))}
      />
    </Field>
  );
}
