import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, Prompt } from "expo-auth-session";

export type Identity = {
  providerName: string;
  /** Resolves with null if the user leaves the provider's page. */
  requestIdToken: () => Promise<string | null>;
};

export type OidcSettings = {
  issuer: string;
  providerName: string;
  clientId: string;
  redirectUri: string;
};

/** Signs in with OpenID Connect's code flow and PKCE. */
export function createOidcIdentity({
  issuer,
  providerName,
  clientId,
  redirectUri,
}: OidcSettings): Identity {
  return {
    providerName,
    async requestIdToken() {
      const discovery = await fetchDiscoveryAsync(issuer);
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "profile"],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.error?.code !== "access_denied") {
        throw new Error(`The provider refused the authorization: ${result.error?.code}.`);
      }
      if (result.type !== "success") return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? "",
          extraParams: { code_verifier: request.codeVerifier ?? "" },
        },
        discovery,
      );
      if (!idToken) throw new Error(`The token response of ${issuer} has no id_token.`);
      return idToken;
    },
  };
}
