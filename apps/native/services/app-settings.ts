import Constants from "expo-constants";
import { Platform } from "react-native";
import { z } from "zod";

import type { OidcSettings } from "./identity";

const extraSchema = z.object({
  API_URL: z.url(),
  OIDC_ISSUER: z.url(),
  OIDC_PROVIDER_NAME: z.string(),
  OIDC_IOS_CLIENT_ID: z.string(),
  OIDC_ANDROID_CLIENT_ID: z.string(),
  OIDC_REDIRECT_URI: z.string(),
});

/** Reads the settings that `app.config.ts` embeds, and throws with the name of a missing one. */
export function readAppSettings(): { apiUrl: string; oidc: OidcSettings } {
  const extra = extraSchema.parse(Constants.expoConfig?.extra);
  return {
    apiUrl: extra.API_URL.replace(/\/$/, ""),
    oidc: {
      issuer: extra.OIDC_ISSUER.replace(/\/$/, ""),
      providerName: extra.OIDC_PROVIDER_NAME,
      clientId: Platform.OS === "ios" ? extra.OIDC_IOS_CLIENT_ID : extra.OIDC_ANDROID_CLIENT_ID,
      redirectUri: extra.OIDC_REDIRECT_URI,
    },
  };
}
