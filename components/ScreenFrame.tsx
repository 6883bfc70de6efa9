import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../contexts/ThemeContext';

export interface FrameProps {
  /** Pinned above what scrolls. */
  header?: ReactNode;
  /** Pinned under what scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** For a screen without a navigation header. */
  hasTopInset?: boolean;
  /** Lifts the limit on the content's width. */
  isFullWidth?: boolean;
}

export const useColumnStyles = makeStyles(({ size }) => ({ column: { width: '100%', maxWidth: size.content, alignSelf: 'center' } }));

/** What Screen and ResourceList share: the page, clear of the system's bars and the keyboard. */
export function ScreenFrame({ header, footer, hasTopInset, isFullWidth, children }: FrameProps & { children: ReactNode }) {
  const styles = useStyles();
  const { column } = useColumnStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const page = useRef<View>(null);
  const [top, setTop] = useState(0);
  const edges = { paddingTop: hasTopInset ? insets.top : 0, paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: isAboveTabs ? 0 : insets.bottom };
  return (
    <View ref={page} onLayout={() => page.current?.measureInWindow((_x, y) => setTop(y))} style={[styles.page, edges, !footer && bottom]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.page}>
        {header && <View style={[styles.header, !isFullWidth && column]}>{header}</View>}
        {children}
        {footer && (
          <View style={[styles.footerBar, bottom]}>
            <View style={[styles.footer, !isFullWidth && column]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  footerBar: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: 12 },
}));
