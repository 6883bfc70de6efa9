import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { useScreenSize } from '../contexts/useScreenSize';
import type { Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked' | 'style'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Like the icon, it gives way to very large text. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
}

export function ListRow({ title, subtitle, icon, tone, leading, trailing, children, onPress, isSelected, style, ...rest }: ListRowProps) {
  const styles = useStyles();
  const { isTextHuge } = useScreenSize();
  const look = [styles.row, isSelected && styles.selected, style];
  const content = (
    <>
      {!isTextHuge && (icon ? <IconTile name={icon} tone={tone} /> : leading)}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={() => onPress()} style={look}>
      {content}
    </Touchable>
  ) : (
    <View style={look}>{content}</View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 56, paddingVertical: 10, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.infoSoft },
  text: { flex: 1, gap: 2 },
}));
