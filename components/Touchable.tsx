import { useRef } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { lastPressed } from './overlay/readerFocus';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: a button's role, a thumb's size and a pressed look. */
export function Touchable({ style, onPress, ...rest }: TouchableProps) {
  const styles = useStyles();
  const view = useRef<View>(null);
  const press: PressableProps['onPress'] = event => {
    lastPressed.control = view;
    onPress?.(event);
  };
  return (
    <Pressable
      ref={view}
      role="button"
      {...rest}
      onPress={press}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const useStyles = makeStyles(({ size }) => ({
  target: { minHeight: size.touch, minWidth: size.touch, userSelect: 'none' },
  pressed: { opacity: 0.65 },
}));
