import { router } from "expo-router";

/** A screen that a link opened has nothing beneath it, so it returns to Today. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
