import { useQueryClient, type QueryKey } from "@tanstack/react-query";

/** Returns a function that reloads the queries under `queryKey` after a change on the server. */
export function useRefetchQueries(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  return async () => {
    // Invalidation alone reuses a query's first fetch, whose response can predate the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}
