import { useServices } from "@/contexts/services-context";
import { useShowToast } from "@/contexts/toast-context";

import type { DevControls } from "../dev-services";

type DevRequest = { method: "PUT" | "POST"; path: string; body?: object; confirmation: string };

/** Returns a function that calls one of the server's /dev routes, then makes the app sync. */
export function useDevRequest(controls: DevControls): (request: DevRequest) => Promise<void> {
  const { transport } = useServices();
  const showToast = useShowToast();
  return async ({ method, path, body, confirmation }) => {
    const options = {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    };
    const response = await fetch(transport.baseUrl + path, options).catch(() => null);
    showToast({ message: response?.ok ? confirmation : `${method} ${path} failed.` });
    controls.triggerSync();
  };
}
