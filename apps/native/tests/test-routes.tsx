import path from "node:path";

import { ExpoRoot } from "expo-router";
import { requireContext } from "expo-router/internal/testing";
import { createContext, use, useState } from "react";

export const InitialPathContext = createContext("/");

export function FileRoutes() {
  // On Android the router restores its last state if it is given the same context again.
  const [context] = useState(() => requireContext(path.join(__dirname, "../app")));
  return <ExpoRoot context={context} location={use(InitialPathContext)} />;
}
