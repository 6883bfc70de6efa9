import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import type { Tone } from '../utils/theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <IconTile name={icon} tone={tone} size={72} />
      <Text variant="heading" role="heading" align="center" style={styles.spaced}>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.spaced} />}
    </View>
  );
}

export function ErrorState({ message, onRetry, isRetrying }: { message: string; onRetry: () => void; isRetrying?: boolean }) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), onPress: onRetry, isLoading: isRetrying };
  return <EmptyState icon="cloud-off" tone="neutral" title={t('common.loadFailed')} message={message} action={retry} />;
}

const useStyles = makeStyles(({ spacing, size }) => ({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: size.dialog,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.md,
  },
  spaced: { marginTop: spacing.sm },
}));
