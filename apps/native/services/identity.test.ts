import { AuthRequest, exchangeCodeAsync } from "expo-auth-session";

import { createOidcIdentity } from "./identity";

jest.mock("expo-auth-session", () => ({
  Prompt: {},
  AuthRequest: jest.fn(),
  fetchDiscoveryAsync: async () => ({}),
  exchangeCodeAsync: jest.fn(async () => ({ idToken: "id-token" })),
}));

function requestIdToken(promptResult: object) {
  jest
    .mocked(AuthRequest)
    .mockReturnValue({ codeVerifier: "verifier", promptAsync: async () => promptResult });
  const settings = {
    issuer: "https://issuer.invalid",
    providerName: "Google",
    clientId: "client",
    redirectUri: "app:/",
  };
  return createOidcIdentity(settings).requestIdToken();
}

test("the code is exchanged with the PKCE verifier for the ID token", async () => {
  const idToken = await requestIdToken({ type: "success", params: { code: "code" } });

  expect(idToken).toBe("id-token");
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ code: "code", extraParams: { code_verifier: "verifier" } }),
    {},
  );
});

test.each([
  { type: "cancel" },
  { type: "dismiss" },
  { type: "locked" },
  { type: "error", error: { code: "access_denied" } },
])("%j gives no token", async (result) => {
  expect(await requestIdToken(result)).toBeNull();
});

test("a provider's error is thrown with its code", async () => {
  await expect(
    requestIdToken({ type: "error", error: { code: "invalid_client" } }),
  ).rejects.toThrow("invalid_client");
});
