/** The part of an RTK Query hook's result that the shared components read. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: unknown;
  isError: boolean;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}
