import createQueryHelpers, { type OpenapiQueryClient } from "openapi-react-query";

import type { paths } from "@/api/schema";
import { useAccount } from "@/contexts/account-context";

/** Returns typed options for TanStack Query: `useQuery(queryOptions("get", "/friends"))`. */
export function useApiQueries(): Pick<OpenapiQueryClient<paths>, "queryOptions"> {
  return createQueryHelpers(useAccount().api);
}
