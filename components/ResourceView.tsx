import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../contexts/useFormat';
import type { Resource } from '../hooks/data/useResource';
import { Banner } from './Banner';
import { ErrorState } from './EmptyState';
import { SkeletonRows } from './Skeleton';

/** Says how old the data is when it could not be renewed. */
export function StaleNotice({ resource }: { resource: Resource<unknown> }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!resource.error || resource.updatedAt === null) return null;
  const retry = { label: t('common.retry'), onPress: resource.refresh, isLoading: resource.isRefreshing };
  return (
    <Banner
      tone="neutral"
      icon="cloud-off"
      message={t('common.savedCopy', { time: format.deviceTime(resource.updatedAt) })}
      action={retry}
    />
  );
}

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
}

export function ResourceView<Data>({ resource, children, skeleton = <SkeletonRows /> }: ResourceViewProps<Data>) {
  const { data, error } = resource;
  if (data === undefined) {
    return error ? <ErrorState message={error.message} onRetry={resource.refresh} isRetrying={resource.isRefreshing} /> : skeleton;
  }
  return (
    <>
      <StaleNotice resource={resource} />
      {children(data)}
    </>
  );
}
