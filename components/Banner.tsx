import { View } from 'react-native';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { useScreenSize } from '../contexts/useScreenSize';
import type { Tone } from '../utils/theme';
import { type Action, Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  info: 'info-outline',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  error: 'error-outline',
  neutral: 'info-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** A second, lesser action. */
  dismissal?: Action;
}

export function Banner({ message, title, tone = 'info', icon = TONE_ICONS[tone], action, dismissal }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isStacked = useScreenSize().isCramped || (action?.label.length ?? 0) > 12 || dismissal !== undefined;
  const button = action && <Button variant="text" size="small" {...action} style={!isStacked && styles.beside} />;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}
    >
      <Icon name={icon} color={tone} size={20} />
      <Stack grow gap="none">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="small">{message}</Text>
        {isStacked && button && (
          <Row wrap gap="none" style={styles.below}>
            {button}
            {dismissal && <Button variant="text" size="small" {...dismissal} />}
          </Row>
        )}
      </Stack>
      {!isStacked && button}
    </View>
  );
}

/** The API words its reasons in lower case. */
export const asSentence = (reason: string) => reason.charAt(0).toUpperCase() + reason.slice(1);

const LOSS_TONES: Partial<Record<string, Tone>> = { unknown: 'warning', done: 'success', doneEarlier: 'warning' };

/** Why a write failed, or what is known of one whose answer was lost. Nothing while there is no error. */
export function ErrorBanner({ error }: { error: { message: string; kind?: string } | null | undefined }) {
  return error ? <Banner tone={LOSS_TONES[error.kind ?? ''] ?? 'error'} message={asSentence(error.message)} /> : null;
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  banner: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm, padding: 12, borderRadius: radius.control },
  beside: { alignSelf: 'center', marginVertical: -12 },
  below: { marginLeft: -spacing.sm, marginBottom: -spacing.sm },
}));
