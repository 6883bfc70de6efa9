import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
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
