import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { QueryClient } from "@tanstack/react-query";
import { PersistQueryClientProvider, type Persister } from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { useEffect, useState, type ReactNode } from "react";

import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import type { JsonStorage } from "@/storage/json-storage";

function createQueryClient(): QueryClient {
  // Requests decide whether the app is online, and data stays until sign-out for offline use.
  const options = { networkMode: "always", retry: false, gcTime: Infinity } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

function createPersister(storage: JsonStorage): Persister {
  return createAsyncStoragePersister({
    key: "queryCache",
    storage: {
      getItem: (key) => storage.readValue<string>(key),
      setItem: storage.writeValue,
      removeItem: storage.removeValue,
    },
  });
}

/** Caches server data that is not synced, in the account's own storage. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useServices();
  const { storage } = useAccount();
  const [client] = useState(createQueryClient);
  const [persister] = useState(() => createPersister(storage));

  useEffect(() => device.subscribeToForeground(() => client.invalidateQueries()), [client, device]);
  useEffect(
    () => device.subscribeToNetworkChange(() => client.invalidateQueries()),
    [client, device],
  );

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{
        persister,
        maxAge: Infinity,
        buster: Constants.expoConfig?.version,
        // The default drops a query's data as soon as a refetch fails.
        dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
