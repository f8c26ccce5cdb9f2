import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import type { Schemas } from "@/domain/rows";

import { useApiQueries } from "./use-api-queries";

export function useAchievementCatalogue(): UseQueryResult<Schemas["AchievementList"], unknown> {
  return useQuery(useApiQueries().queryOptions("get", "/achievements"));
}
