import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { makeStyles } from '../../contexts/ThemeContext';
import { useInbox } from '../../hooks/notifications/useInbox';

const MAX_SHOWN = 9;

export function InboxButton() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInbox().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="notifications-none"
        label={count > 0 ? t('notifications.unread', { count }) : t('nav.inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="onAccent" maxFontSizeMultiplier={1.3}>
            {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
