import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { readAppSettings } from "@/services/app-settings";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-audio", () => ({}));
jest.mock("expo-notifications", () => ({}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "emberday" } },
}));

const SETTINGS = {
  API_URL: "https://api.invalid",
  OIDC_ISSUER: "https://issuer.invalid",
  OIDC_PROVIDER_NAME: "Acme",
  OIDC_IOS_CLIENT_ID: "ios",
  OIDC_ANDROID_CLIENT_ID: "android",
  OIDC_REDIRECT_URI: "app.emberday:/sign-in",
};

test("the production entry boots to Sign-in", async () => {
  Constants.expoConfig!.extra = SETTINGS;
  require("./index");
  const [RootComponent] = jest.mocked(registerRootComponent).mock.calls[0];

  render(<RootComponent />);

  expect(
    await screen.findByRole("button", { name: "Continue with Acme" }, { timeout: 100_000 }),
  ).toBeOnTheScreen();
});

test("a missing setting is reported by name", () => {
  Constants.expoConfig!.extra = { ...SETTINGS, API_URL: undefined };

  expect(readAppSettings).toThrow("API_URL");
});
