import { createContext } from "react";

import type { Formatters } from "@/locales/formatters";
import type { Services } from "@/services/services";

import { useRequiredContext } from "./required-context";

export const ServicesContext = createContext<Services | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useFormatters(): Formatters {
  return useRequiredContext(FormattersContext, "FormattersContext");
}
