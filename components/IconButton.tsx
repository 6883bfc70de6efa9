import { makeStyles } from '../contexts/ThemeContext';
import type { ColorName } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'style'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** On a disc of its own, for use over a picture. */
  isRaised?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isRaised, isDisabled, style }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={() => onPress()} style={[styles.button, isRaised && styles.raised, style]}>
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  raised: { backgroundColor: colors.surface, boxShadow: shadow.low },
}));
