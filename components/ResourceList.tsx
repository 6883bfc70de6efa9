import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { makeStyles } from '../contexts/ThemeContext';
import type { PagedResource, Resource } from '../hooks/data/useResource';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps, ErrorState } from './EmptyState';
import { StaleNotice } from './ResourceView';
import { type FrameProps, ScreenFrame, useColumnStyles } from './ScreenFrame';
import { SkeletonRows } from './Skeleton';

interface ResourceListProps<Item> extends FrameProps, Pick<FlashListProps<Item>, 'getItemType'> {
  resource: Resource<unknown> & Partial<Pick<PagedResource<unknown>, 'hasMore' | 'loadMore'>>;
  /** The resource's items, or rows made from them. */
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement | null;
  empty: EmptyStateProps;
  /** Above the rows, and scrolls with them. */
  intro?: ReactNode;
  /** No space between rows. */
  isDense?: boolean;
  /** No row can take the focus, so the list does, and a keyboard can scroll it. */
  isReadOnly?: boolean;
}

/** A whole screen that is a list, in place of Screen: skeleton, error, empty, paging and pull to refresh. */
export function ResourceList<Item>({
  resource,
  items,
  keyOf,
  renderItem,
  getItemType,
  empty,
  intro,
  isDense,
  isReadOnly,
  ...frame
}: ResourceListProps<Item>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { column } = useColumnStyles();
  const { data, error, hasMore, loadMore } = resource;
  const cell = [styles.cell, !frame.isFullWidth && column];

  function placeholder() {
    if (resource.isLoading) return <SkeletonRows />;
    if (error && data === undefined)
      return <ErrorState message={error.message} onRetry={resource.refresh} isRetrying={resource.isRefreshing} />;
    return hasMore ? null : <EmptyState {...empty} />;
  }

  return (
    <ScreenFrame {...frame}>
      <FlashList
        tabIndex={isReadOnly && Platform.OS === 'web' ? 0 : undefined}
        data={items}
        keyExtractor={keyOf}
        getItemType={getItemType}
        renderItem={({ item, index }) => <View style={[cell, !isDense && styles.spaced]}>{renderItem(item, index)}</View>}
        ListHeaderComponent={
          <View style={[cell, styles.intro, (Boolean(intro) || (error !== null && data !== undefined)) && styles.filledIntro]}>
            <StaleNotice resource={resource} />
            {intro}
          </View>
        }
        ListEmptyComponent={<View style={cell}>{placeholder()}</View>}
        ListFooterComponent={
          <View style={[cell, styles.end]}>
            {hasMore &&
              loadMore &&
              (error ? <Button variant="text" label={t('common.retry')} onPress={loadMore} /> : <SkeletonRows count={1} />)}
          </View>
        }
        onEndReached={hasMore && !error ? loadMore : undefined}
        onEndReachedThreshold={1}
        refreshing={resource.isRefreshing}
        onRefresh={resource.refresh}
        keyboardShouldPersistTaps="handled"
        // New rows arrive at the top, where they should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </ScreenFrame>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  cell: { paddingHorizontal: spacing.md },
  spaced: { paddingBottom: spacing.sm },
  intro: { gap: spacing.md, paddingTop: spacing.md },
  filledIntro: { paddingBottom: spacing.md },
  end: { paddingBottom: spacing.md },
}));
