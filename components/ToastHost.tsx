import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../contexts/ThemeContext';
import { type Toast, useToastQueue } from '../contexts/ToastContext';
import { asSentence, TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { OverSheets } from './overlay/OverSheets';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MOST_SHOWN = 3;
const SHOWN_MS = { hurried: 2_000, short: 4_000, long: 8_000 };

function ToastView({ toast, areOthersWaiting, onDone }: { toast: Toast; areOthersWaiting: boolean; onDone: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { message, tone = 'success', action, mustBeRead } = toast;
  const isWeighty = mustBeRead || tone === 'error';
  const isLong = isWeighty || action !== undefined;
  const shownMs = SHOWN_MS[areOthersWaiting && !isWeighty ? 'hurried' : isLong ? 'long' : 'short'];
  const [shownAt] = useState(() => performance.now());
  const leave = useEffectEvent(onDone);
  useEffect(() => {
    const timer = setTimeout(() => leave(), shownAt + shownMs - performance.now());
    return () => clearTimeout(timer);
  }, [shownAt, shownMs]);
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  function act() {
    onDone();
    action?.onPress();
  }

  return (
    <View style={[styles.toast, isLong && styles.closable]}>
      {!action && <Icon name={TONE_ICONS[tone]} color="onInverse" size={20} />}
      <Text variant="small" color="onInverse" style={styles.message}>
        {tone === 'error' ? asSentence(message) : message}
      </Text>
      {action && (
        <Touchable onPress={act} style={styles.action}>
          <Text variant="label" color="onInverse" style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {isLong && <IconButton icon="close" label={t('common.dismiss')} color="onInverse" onPress={onDone} />}
    </View>
  );
}

/** Toasts stack under the top bar, clear of its buttons and of the keyboard, and let taps through to what lies under them. */
export function ToastHost() {
  const styles = useStyles();
  const { toasts, remove } = useToastQueue();
  const { top } = useSafeAreaInsets();
  return (
    <OverSheets>
      <View role="status" aria-atomic={false} style={[styles.layer, { marginTop: top }]}>
        {toasts.slice(0, MOST_SHOWN).map(toast => (
          <ToastView key={toast.id} toast={toast} areOthersWaiting={toasts.length > MOST_SHOWN} onDone={() => remove(toast.id)} />
        ))}
      </View>
    </OverSheets>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow, size }) => ({
  layer: {
    position: 'absolute',
    top: size.topBar,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: size.dialog,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: shadow.high,
    pointerEvents: 'box-none',
  },
  closable: { paddingRight: 0 },
  message: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
  action: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
