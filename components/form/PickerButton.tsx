import { useTranslation } from 'react-i18next';
import { makeStyles } from '../../contexts/ThemeContext';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useControlStyles } from './Field';

interface PickerButtonProps {
  label: string;
  /** Undefined while nothing is chosen. */
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({ label, text, placeholder, icon, isInvalid, onPress }: PickerButtonProps) {
  const styles = useStyles();
  const control = useControlStyles();
  const { t } = useTranslation();
  const shown = text ?? placeholder ?? t('common.choose');
  return (
    <Touchable aria-label={`${label}: ${shown}`} onPress={onPress} style={[control.box, styles.button, isInvalid && control.invalid]}>
      <Text color={text ? 'text' : 'textSecondary'} style={styles.text}>
        {shown}
      </Text>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1, paddingVertical: spacing.sm },
}));
