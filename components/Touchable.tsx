import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button's role, a thumb's size and a pressed look. */
export function Touchable({ style, ...rest }: TouchableProps) {
  const styles = useStyles();
  return <Pressable role="button" {...rest} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} />;
}

const useStyles = makeStyles(({ size }) => ({ target: { minHeight: size.touch, minWidth: size.touch }, pressed: { opacity: 0.65 } }));
