import { useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../contexts/ThemeContext';
import { createSearch } from '../../domain/common/search';
import { Button } from '../Button';
import type { Option } from '../Chip';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchBar } from '../SearchBar';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';
import { Field, type Labelling } from './Field';
import { PickerButton } from './PickerButton';
import { type FieldProps, useField } from './useField';

const SEARCH_FROM = 8;
/** Hundreds of rows would make the sheet slow to open. */
const FIRST_ROWS = 60;

interface Choice<Value> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface OptionsSheetProps<Value> extends Pick<SheetProps, 'isOpen' | 'title' | 'footer' | 'onClose'> {
  options: readonly Option<Value>[];
  chosen: (Value | null | undefined)[];
  /** The sheet then stays open. */
  isMultiple?: boolean;
  onChoose: (value: Value) => void;
}

export function OptionsSheet<Value>({ options, chosen, isMultiple, onChoose, ...sheet }: OptionsSheetProps<Value>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const find = useMemo(() => createSearch(options, option => `${option.label} ${option.detail ?? ''}`), [options]);
  const matches = find(search);
  const [rowLimit, setRowLimit] = useState(FIRST_ROWS);

  function close() {
    setSearch('');
    sheet.onClose();
  }

  function choose(option: Option<Value>) {
    if (!isMultiple) close();
    onChoose(option.value);
  }

  function markOf(isChosen: boolean) {
    if (isMultiple)
      return <Icon name={isChosen ? 'check-box' : 'check-box-outline-blank'} color={isChosen ? 'primary' : 'textSecondary'} />;
    return isChosen ? <Icon name="check" color="info" /> : null;
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      header={options.length >= SEARCH_FROM && <SearchBar label={t('common.search')} value={search} onChange={setSearch} />}
    >
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={sheet.title} style={styles.options}>
        {matches.slice(0, rowLimit).map(option => (
          <ListRow
            key={String(option.value)}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(option.value)}
            title={option.label}
            subtitle={option.detail}
            icon={option.icon}
            trailing={markOf(chosen.includes(option.value))}
            onPress={() => choose(option)}
          />
        ))}
      </View>
      {matches.length > rowLimit && <Button variant="text" label={t('common.seeAll')} onPress={() => setRowLimit(Infinity)} />}
      {matches.length === 0 && <Text color="textSecondary">{t('common.noMatches')}</Text>}
    </Sheet>
  );
}

export function OptionSheet<Value>({ value, onChange, ...sheet }: Choice<Value> & Pick<SheetProps, 'isOpen' | 'title' | 'onClose'>) {
  return <OptionsSheet {...sheet} chosen={[value]} onChoose={onChange} />;
}

export function Select<Value>({
  options,
  value,
  onChange,
  placeholder,
  ...labelling
}: Choice<Value> & Labelling & { placeholder?: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = labelling;
  const text = options.find(option => option.value === value)?.label;
  return (
    <Field {...labelling}>
      <PickerButton
        label={label}
        text={text}
        placeholder={placeholder}
        icon="expand-more"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** An optional field also offers "None", whose value is null. */
export function SelectField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<unknown>[]; placeholder?: string }
) {
  const { t } = useTranslation();
  const { field, labelling } = useField(props);
  const options = props.isOptional ? [{ value: null, label: props.placeholder ?? t('common.none') }, ...props.options] : props.options;
  return (
    <Select<unknown>
      {...labelling}
      options={options}
      placeholder={props.placeholder}
      value={field.value ?? null}
      onChange={field.onChange}
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ options: { marginHorizontal: -spacing.md } }));
