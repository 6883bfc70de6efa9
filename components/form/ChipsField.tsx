import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../contexts/ThemeContext';
import { CATEGORIES, type Category } from '../../domain/common/category';
import { Chip, type Option } from '../Chip';
import { CATEGORY_ICONS } from '../Icon';
import { Field } from './Field';
import { type FieldProps, useField } from './useField';

export const toggled = <Value,>(chosen: Value[], value: Value) =>
  chosen.includes(value) ? chosen.filter(other => other !== value) : [...chosen, value];

/** Any number of the options, as an array. */
export function ChipsField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<string | number>[] }
) {
  const styles = useStyles();
  const { field, labelling } = useField(props);
  const chosen: (string | number)[] = field.value ?? [];
  const toggle = (value: string | number) => field.onChange(toggled(chosen, value));
  return (
    <Field {...labelling}>
      <View role="group" aria-label={props.label} style={styles.chips}>
        {props.options.map(({ value, label, icon }) => (
          <Chip key={value} role="checkbox" label={label} icon={icon} isSelected={chosen.includes(value)} onPress={() => toggle(value)} />
        ))}
      </View>
    </Field>
  );
}

export function useCategoryOptions(): Option<Category>[] {
  const { t } = useTranslation();
  return CATEGORIES.map(value => ({ value, label: t(`common.category.${value}`), icon: CATEGORY_ICONS[value] }));
}

const useStyles = makeStyles(({ spacing }) => ({ chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm } }));
