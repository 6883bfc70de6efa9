import type { FieldValues } from 'react-hook-form';
import { Switch, View } from 'react-native';
import { makeStyles, useTheme } from '../../contexts/ThemeContext';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldNote, type Labelling } from './Field';
import { useField, type FieldProps } from './useField';

interface ToggleProps extends Labelling {
  value: boolean;
  onChange: (value: boolean) => void;
  kind?: 'switch' | 'checkbox';
}

export function Toggle({ label, hint, error, value, onChange, kind = 'switch' }: ToggleProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const text = (
    <Stack grow gap="none">
      <Text>{label}</Text>
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
  if (kind === 'checkbox') {
    return (
      <Touchable role="checkbox" aria-label={label} aria-checked={value} onPress={() => onChange(!value)} style={styles.row}>
        <Icon name={value ? 'check-box' : 'check-box-outline-blank'} color={value ? 'primary' : 'textSecondary'} />
        {text}
      </Touchable>
    );
  }
  return (
    <Row>
      <Touchable role="none" accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={[styles.row, styles.label]}>
        {text}
      </Touchable>
      <View>
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors.white}
          {...{ activeThumbColor: colors.white }}
        />
      </View>
    </Row>
  );
}

export function ToggleField<Values extends FieldValues, Output>(props: FieldProps<Values, Output> & Pick<ToggleProps, 'kind'>) {
  const { field, labelling } = useField(props);
  return <Toggle {...labelling} kind={props.kind} value={Boolean(field.value)} onChange={field.onChange} />;
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
