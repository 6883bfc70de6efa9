import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** No padding or gap, for pictures and list rows that reach the edge. */
  isFlush?: boolean;
  isSelected?: boolean;
}

export function Card({ onPress, isFlush, isSelected, style, ...rest }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, isFlush ? styles.flush : styles.padded, isSelected && styles.selected, style];
  return onPress ? <Touchable {...rest} onPress={() => onPress()} style={look} /> : <View {...rest} style={look} />;
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radius.card, boxShadow: shadow.low },
  padded: { padding: spacing.md, gap: spacing.sm },
  flush: { overflow: 'hidden' },
  selected: { boxShadow: `0 0 0 2px ${colors.primary}` },
}));
