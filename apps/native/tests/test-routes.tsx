import path from "node:path";

import { ExpoRoot } from "expo-router";
import { requireContext } from "expo-router/internal/testing";
import { createContext, use } from "react";

const context = requireContext(path.join(__dirname, "../app"));

export const InitialPathContext = createContext("/");

export function FileRoutes() {
  return <ExpoRoot context={context} location={use(InitialPathContext)} />;
}
