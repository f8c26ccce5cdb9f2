import { useState } from "react";

type PagedItems<Item> = { visibleItems: Item[]; hasNextPage: boolean; showNextPage: () => void };

export function usePagedItems<Item>(items: readonly Item[], pageSize: number): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(pageSize);

  return {
    visibleItems: items.slice(0, visibleCount),
    hasNextPage: visibleCount < items.length,
    showNextPage: () => setVisibleCount(visibleCount + pageSize),
  };
}
