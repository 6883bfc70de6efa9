import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', ink: 'onPrimary' },
  secondary: { fill: 'infoSoft', ink: 'info' },
  accent: { fill: 'accent', ink: 'onAccent' },
  danger: { fill: 'errorSoft', ink: 'error' },
  text: { fill: 'transparent', ink: 'info' },
} satisfies Record<string, { fill: ColorName; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button that another part draws. */
export type Action = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;

export function Button({ label, onPress, variant = 'primary', size = 'medium', icon, isLoading, isDisabled, ...rest }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, ink } = isDisabled
    ? ({ fill: variant === 'text' ? 'transparent' : 'muted', ink: 'textSecondary' } as const)
    : VARIANTS[variant];
  return (
    <Touchable
      aria-label={rest.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], variant === 'text' && styles.text, { backgroundColor: colors[fill] }, rest.style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={size === 'large' ? 24 : 20} />
      )}
      <Text variant={size === 'small' ? 'label' : size === 'large' ? 'heading' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ spacing, radius, size }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  small: {},
  medium: { minHeight: size.control },
  large: { minHeight: 60, borderRadius: radius.card },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
