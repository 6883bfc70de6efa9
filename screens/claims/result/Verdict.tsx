import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { makeStyles, useTheme } from '../../../contexts/ThemeContext';
import type { Tone } from '../../../utils/theme';

interface VerdictProps {
  /** Null shows that work is under way. */
  icon: IconName | null;
  tone: Tone;
  title: string;
  /** Set large, between the title and the message. */
  figure?: string;
  message?: string | null;
  children?: ReactNode;
}

const TILE = 72;

/** Where a claim stands, at a glance. */
export function Verdict({ icon, tone, title, figure, message, children }: VerdictProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack gap="sm" role="status" aria-live="polite" style={styles.verdict}>
      <View style={styles.tile}>
        {icon ? <IconTile name={icon} tone={tone} size={TILE} /> : <ActivityIndicator aria-hidden size="large" color={colors[tone]} />}
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      {figure ? (
        <Text variant="display" color={tone} align="center">
          {figure}
        </Text>
      ) : null}
      {message ? (
        <Text color="textSecondary" align="center">
          {message.charAt(0).toUpperCase() + message.slice(1)}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  verdict: { paddingVertical: spacing.sm },
  tile: { height: TILE, alignItems: 'center', justifyContent: 'center' },
}));
