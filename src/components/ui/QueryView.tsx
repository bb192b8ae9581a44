import React from 'react';
import ErrorNotice from './ErrorNotice';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

interface QueryViewProps<Data> {
  /** The result of a generated query hook. */
  query: {
    currentData?: Data;
    error?: unknown;
    isFetching: boolean;
    refetch: () => unknown;
  };
  skeleton?: React.ReactNode;
  /** Shows an error as a notice, because the screen has other content. */
  isSection?: boolean;
  isEmpty?: (data: Data) => boolean;
  emptyState?: React.ReactNode;
  children: (data: Data) => React.ReactNode;
}

/** Renders a query's loading, error, empty or loaded state. Loaded data outlives a failed refetch. */
const QueryView = <Data,>({
  query: {currentData, error, isFetching, refetch},
  skeleton = <Skeleton />,
  isSection = false,
  isEmpty,
  emptyState,
  children,
}: QueryViewProps<Data>): React.ReactNode => {
  if (currentData !== undefined) {
    return isEmpty?.(currentData) ? emptyState : children(currentData);
  }
  const ErrorView = isSection ? ErrorNotice : ErrorState;
  return error && !isFetching ? (
    <ErrorView error={error} onRetry={refetch} />
  ) : (
    skeleton
  );
};

export default QueryView;
