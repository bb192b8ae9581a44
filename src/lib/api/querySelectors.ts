/** Values for a query hook's `selectFromResult`. With them, a refetch renders only if the data changes. */

interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
}

export const selectData = <Data>({data}: {data?: Data}) => ({data});

/** `isFetching` is true only while there is no data to show. */
export const selectQueryState = <Data>({
  currentData,
  error,
  isFetching,
}: QueryState<Data>): QueryState<Data> => ({
  currentData,
  error,
  isFetching: isFetching && currentData === undefined,
});
