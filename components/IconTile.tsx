import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';

/** An icon on a tinted disc. */
export function IconTile({ name, tone = 'info', size = 40 }: { name: IconName; tone?: Tone; size?: number }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[`${tone}Soft`] }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const useStyles = makeStyles(({ radius }) => ({ tile: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' } }));
