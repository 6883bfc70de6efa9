import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import type { ColorName } from '../utils/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  value: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({ value, label, color = 'primary' }: ProgressBarProps) {
  const styles = useStyles();
  const fill = { backgroundColor: useTheme().colors[color] };
  const percent = Math.round(100 * Math.min(1, Math.max(0, value)));
  return (
    <View accessible role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.bar}>
      <View style={[styles.track, fill]} />
      <View style={[styles.bar, fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' },
  track: { position: 'absolute', inset: 0, opacity: 0.25 },
}));
