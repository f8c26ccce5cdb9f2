import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { readResponseData } from "@/api/client";
import { getErrorCode, isConnectionError } from "@/api/errors";
import { useAccount } from "@/contexts/account-context";
import { useServices } from "@/contexts/services-context";
import type { TimeCapsule } from "@/domain/capsules";

type CapsuleOpening = {
  openCapsule: () => void;
  isPending: boolean;
  openedCapsule: TimeCapsule | undefined;
  errorMessage: string | null;
};

/** Asks the server, whose clock decides, for the capsule's body, and stores it for offline use. */
export function useOpenCapsule(id: string): CapsuleOpening {
  const { t } = useTranslation(["capsules", "common"]);
  const { device } = useServices();
  const { api, store, syncEngine } = useAccount();

  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      // A capsule that was sealed offline may not have reached the server yet.
      if (store.queue.countRowOperations("timeCapsules", id) > 0 && !(await syncEngine.syncNow()))
        throw new Error(`Capsule ${id} is still queued.`);
      return readResponseData(api.POST("/time-capsules/{id}/open", { params: { path: { id } } }));
    },
    onSuccess(capsule) {
      device.playHaptic("success");
      syncEngine.receiveRows({ timeCapsules: [capsule] });
    },
    // A refusal means that this device's clock or rows are out of date.
    onError: () => void syncEngine.syncNow(),
  });

  function describeError(): string {
    if (isConnectionError(error)) return t("opening.offline");
    if (getErrorCode(error) === "capsule_sealed") return t("opening.stillSealed");
    if (getErrorCode(error) === "not_found") return t("opening.deleted");
    return t("common:errors.unknown");
  }

  return {
    openCapsule: mutate,
    isPending,
    openedCapsule: data,
    errorMessage: error && describeError(),
  };
}
