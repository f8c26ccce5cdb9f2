import { useServices } from "@/contexts/services-context";

export function useOpenLegalPage(): (page: "terms" | "privacy") => void {
  const { device, transport } = useServices();
  return (page) => device.openWebPage(`${transport.baseUrl}/legal/${page}`);
}
