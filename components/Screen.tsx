import type { ReactNode } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import { ScreenFrame, useColumnStyles, type FrameProps } from './ScreenFrame';

interface ScreenProps extends FrameProps {
  children: ReactNode;
  /** Adds pull to refresh. */
  resource?: { isRefreshing: boolean; refresh: () => unknown };
  /** The content fills the screen, unpadded, and does not scroll. */
  isFixed?: boolean;
}

export function Screen({ children, resource, isFixed, ...frame }: ScreenProps) {
  const styles = useStyles();
  const { column } = useColumnStyles();
  const width = !frame.isFullWidth && column;
  return (
    <ScreenFrame {...frame}>
      {isFixed ? (
        <View style={[styles.fixed, width]}>{children}</View>
      ) : (
        <ScrollView
          // A keyboard can scroll a page that has no control in it.
          tabIndex={Platform.OS === 'web' ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          refreshControl={resource && <RefreshControl refreshing={resource.isRefreshing} onRefresh={resource.refresh} />}
          contentContainerStyle={[styles.content, width]}
        >
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  fixed: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.md, paddingBottom: spacing.lg },
}));
