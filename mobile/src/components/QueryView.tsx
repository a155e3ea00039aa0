import { useIsProlonged } from '@/hooks/useIsProlonged';
import { getErrorMessage, isAccessError, isClientError } from '@/lib/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { EmptyState, ErrorState } from './EmptyState';
import { ErrorBoundary } from './ErrorBoundary';
import { Skeleton } from './Skeleton';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused' | 'isPlaceholderData'> & {
    refetch: () => Promise<unknown>;
  };
  children: (data: Data) => ReactNode;
}

/** How long the previous input's data may stand in for the data that is loading. */
const MAX_PLACEHOLDER_MS = 600;

const BROKEN_LINK_MESSAGE = "This link doesn't work. Check that you have all of it.";

/** Renders a query's data, or else its loading, offline or error state. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactNode {
  const { error, isPaused, isPlaceholderData, refetch } = query;
  const isPlaceholderExpired = useIsProlonged(isPlaceholderData, MAX_PLACEHOLDER_MS) || isPaused;
  const data = isPlaceholderData && isPlaceholderExpired ? undefined : query.data;

  // Cached data outlasts a network failure, but not the loss of access.
  if (isAccessError(error)) {
    return <ErrorState icon="eye-off-outline" message={error.message} />;
  }
  if (isClientError(error) && error.status === 422) {
    // Nobody types an `id`, so an invalid one comes from a malformed deep link.
    const message = error.fields?.id ? BROKEN_LINK_MESSAGE : error.message;
    return <ErrorState icon="alert-circle-outline" message={message} />;
  }
  if (data !== undefined) return <ErrorBoundary>{children(data)}</ErrorBoundary>;
  if (isPaused) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No connection"
        message="This will load when you're back online."
      />
    );
  }
  if (!error) return <Skeleton />;
  return (
    <ErrorState
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', variant: 'tonal', onPress: () => void refetch() }}
    />
  );
}
