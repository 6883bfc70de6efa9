import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function StatusBadge({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.line}>
      <View style={[styles.pill, { backgroundColor: colors[`${tone}Soft`] }]}>
        {icon ? <Icon name={icon} size={14} color={tone} /> : <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
        <Text variant="tag" color={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  line: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.card,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
}));
