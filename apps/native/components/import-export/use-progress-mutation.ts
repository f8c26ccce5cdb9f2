import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useState } from "react";

import { MINUTE_MS } from "@/domain/time/dates";
import type { ProgressListener } from "@/import-export/batches";

/** These mutations hold megabytes, which the default would keep until sign-out. */
export const LARGE_MUTATION_OPTIONS = { gcTime: MINUTE_MS };

export function useProgressMutation<Result, Input = void>(
  runTask: (onProgress: ProgressListener, input: Input) => Promise<Result>,
): { mutation: UseMutationResult<Result, Error, Input>; percent: number } {
  const [percent, setPercent] = useState(0);
  const mutation = useMutation({
    ...LARGE_MUTATION_OPTIONS,
    mutationFn(input: Input) {
      setPercent(0);
      return runTask((fraction) => setPercent(Math.floor(fraction * 100)), input);
    },
  });
  return { mutation, percent };
}
