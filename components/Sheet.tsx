import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, type Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { useIsShown } from '../contexts/useIsShown';
import { useScreenSize } from '../contexts/useScreenSize';
import { IconButton } from './IconButton';
import { Overlay } from './overlay/Overlay';
import { moveReaderTo } from './overlay/readerFocus';
import { TapGuard, useTapGuard } from './TapGuard';
import { Text } from './Text';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  footer?: ReactNode;
  /** In the middle of a phone's screen too. */
  isCentered?: boolean;
}

/** Where a screen reader starts. It can only go to what has been laid out. */
function Title({ children }: { children: string }) {
  const styles = useStyles();
  const text = useRef<NativeText>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  useEffect(() => moveReaderTo(isLaidOut ? text.current : null), [isLaidOut]);
  return (
    <Text ref={text} variant="heading" role="heading" onLayout={() => setIsLaidOut(true)} style={styles.title}>
      {children}
    </Text>
  );
}

/** The second half of the double tap that opened the sheet doesn't close it. */
function Backdrop({ onClose }: Pick<SheetProps, 'onClose'>) {
  const { isGuarded, prolong } = useTapGuard();
  return <Pressable aria-hidden tabIndex={-1} onPress={isGuarded ? prolong : onClose} style={StyleSheet.absoluteFill} />;
}

/** A bottom sheet on a phone, and a dialog on a larger screen. It waits out of sight while a link has put another screen over its own. */
export function Sheet({ isOpen, title, onClose, children, header, footer, isCentered }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isDialog = useScreenSize().isRoomy || isCentered;
  const isShown = useIsShown();
  if (!isOpen || !isShown) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.frame, isDialog && styles.centered, { paddingTop: insets.top + spacing.lg }]}>
        <View style={[styles.panel, isDialog ? styles.dialog : { paddingBottom: insets.bottom + spacing.sm }]}>
          <View style={styles.titleRow}>
            <Title>{title}</Title>
            <IconButton icon="close" label={t('common.close')} color="textSecondary" onPress={onClose} />
          </View>
          {header && <View style={styles.part}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && (
            <View style={styles.part}>
              <TapGuard>{footer}</TapGuard>
            </View>
          )}
        </View>
        <Backdrop onClose={onClose} />
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, size }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', padding: spacing.lg },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  dialog: { maxWidth: size.dialog, borderRadius: radius.card, paddingBottom: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  part: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
