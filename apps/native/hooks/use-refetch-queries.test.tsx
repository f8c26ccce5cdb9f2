import { QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { useRefetchQueries } from "./use-refetch-queries";

test("restarts a query that is in its first fetch", async () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const queryKey = ["allowance"];
  const queryFn = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(194);
  const { result } = await renderHook(
    () => ({
      data: useQuery({ queryKey, queryFn }).data,
      refetchQueries: useRefetchQueries(queryKey),
    }),
    {
      wrapper: ({ children }) => (
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      ),
    },
  );

  await act(async () => void result.current.refetchQueries());

  await waitFor(() => expect(result.current.data).toBe(194));
});
