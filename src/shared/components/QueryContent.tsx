import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { probeServer } from '@/lib/connectivity';
import { ApiError, getErrorMessage } from '@/lib/errors';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { SkeletonCards } from './Skeleton';

type QueryState = Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & {
  refetch: () => unknown;
};

export function isNotFound(error: Error | null): boolean {
  // A malformed id in a deep link gives a 422.
  return error instanceof ApiError && (error.status === 404 || error.status === 422);
}

/** What to show in place of data that has not loaded. */
export function QueryFallback(props: { query: QueryState; skeleton?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, isPaused, isFetching, refetch } = props.query;

  if (isNotFound(error)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('common.notFound')}
        message={getErrorMessage(error)}
      >
        {navigation.canGoBack() && (
          <Button variant="secondary" label={t('common.goBack')} onPress={navigation.goBack} />
        )}
      </EmptyState>
    );
  }
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        message={t('common.offline.notCached')}
      >
        <Button variant="secondary" label={t('common.tryAgain')} onPress={probeServer} />
      </EmptyState>
    );
  }
  if (error && !isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(error)}
      >
        <Button variant="secondary" label={t('common.tryAgain')} onPress={refetch} />
      </EmptyState>
    );
  }
  return props.skeleton ?? <SkeletonCards />;
}

/** Says that the cached data on screen could not be refreshed. */
export function RefreshFailure({ query }: { query: QueryState }): ReactNode {
  const { t } = useTranslation();
  const { error } = query;
  if (!error || (error instanceof ApiError && error.isUnreachable)) return null;
  return (
    <Notice tone="warning" message={getErrorMessage(error)}>
      <Button variant="link" label={t('common.tryAgain')} onPress={query.refetch} />
    </Notice>
  );
}

interface QueryContentProps<Data> {
  query: QueryState & { data: Data | undefined };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading, offline, failed or not-found state. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data === undefined || isNotFound(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <RefreshFailure query={query} />
      {children(query.data)}
    </>
  );
}
