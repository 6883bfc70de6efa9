import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../contexts/ThemeContext';
import { useScreenSize } from '../contexts/useScreenSize';
import { IconButton } from './IconButton';
import { TapGuard } from './TapGuard';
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

/** A bottom sheet on a phone, and a dialog on a larger screen. */
export function Sheet({ isOpen, title, onClose, children, header, footer, isCentered }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const isDialog = useScreenSize().isRoomy || isCentered;
  if (!isOpen) return null;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, isDialog && styles.centered, { paddingTop: insets.top + spacing.lg }]}>
          <View style={[styles.panel, isDialog ? styles.dialog : { paddingBottom: insets.bottom + spacing.sm }]}>
            <View style={styles.titleRow}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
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
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, size }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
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
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  part: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
