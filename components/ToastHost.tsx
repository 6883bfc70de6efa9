import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../contexts/ThemeContext';
import { useShownToast, useToast } from '../contexts/ToastContext';
import { TONE_ICONS } from './Banner';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Toasts show at the top, clear of the keyboard, and let taps through to what lies under them. */
export function ToastHost() {
  const styles = useStyles();
  const toast = useShownToast();
  const show = useToast();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  function act() {
    show(null);
    toast?.action?.onPress();
  }

  return (
    <View role="status" style={[styles.layer, { top }]}>
      {toast && (
        <View style={styles.toast}>
          <Icon name={TONE_ICONS[toast.tone ?? 'success']} color="onInverse" size={20} />
          <Text variant="small" color="onInverse" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable onPress={act} style={styles.action}>
              <Text variant="label" color="onInverse" style={styles.link}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, shadow, size }) => ({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: size.dialog,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.inverse,
    boxShadow: shadow.high,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, paddingVertical: 14, pointerEvents: 'none' },
  action: { justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
}));
