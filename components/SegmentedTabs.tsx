import { View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  label?: string;
}

export function SegmentedTabs<Value>({ options, value, onChange, label }: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text variant="label" align="center" color={isSelected ? 'info' : 'textSecondary'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow, isDark }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: 2, borderRadius: radius.control + 2, backgroundColor: colors.muted },
  tab: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm, borderRadius: radius.control },
  selected: { backgroundColor: isDark ? colors.page : colors.surface, boxShadow: shadow.low },
}));
