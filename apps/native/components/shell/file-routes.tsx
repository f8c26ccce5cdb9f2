import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

/** Names the routes directory itself, because the two entries are separate Expo projects. */
export function FileRoutes(): ReactNode {
  return <ExpoRoot context={require.context("../../app", true, /\.tsx$/)} />;
}
