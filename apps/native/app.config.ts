import type { ExpoConfig } from "expo/config";

const VARIANTS = {
  development: {
    name: "Emberday Dev",
    identifier: "app.emberday.dev",
    scheme: "emberday-development",
  },
  preview: {
    name: "Emberday Preview",
    identifier: "app.emberday.preview",
    scheme: "emberday-preview",
  },
  production: { name: "Emberday", identifier: "app.emberday", scheme: "emberday" },
};

const SPLASH_COLOR = "#070b1d";

function getVariant(name = "production"): (typeof VARIANTS)["production"] {
  const variant = Object.entries(VARIANTS).find(([key]) => key === name)?.[1];
  if (!variant) throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}.`);
  return variant;
}

const { name, identifier, scheme } = getVariant(process.env.APP_VARIANT);

const config: ExpoConfig = {
  name,
  slug: "emberday",
  version: "1.0.0",
  platforms: ["ios", "android"],
  // The second scheme receives the identity provider's redirect.
  scheme: [scheme, identifier],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/images/icon.png",
  ios: { bundleIdentifier: identifier, config: { usesNonExemptEncryption: false } },
  android: {
    package: identifier,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // The server is the backup, and a restored copy would have no session token.
    allowBackup: false,
    // Without it, Android 12 and later delay reminders.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
    adaptiveIcon: {
      foregroundImage: "./assets/images/adaptive-icon.png",
      monochromeImage: "./assets/images/monochrome-icon.png",
      backgroundColor: "#1d1055",
    },
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    ["expo-dev-client", { addGeneratedScheme: false }],
    [
      "expo-splash-screen",
      { image: "./assets/images/splash.png", imageWidth: 160, backgroundColor: SPLASH_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { icon: "./assets/images/notification-icon.png", color: "#7330f0" }],
    [
      "expo-audio",
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Emberday shows the photo that you choose as your background.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    "expo-font",
    "expo-localization",
    "expo-web-browser",
    "@react-native-community/datetimepicker",
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: {
    API_URL: process.env.API_URL,
    OIDC_ISSUER: process.env.OIDC_ISSUER,
    OIDC_PROVIDER_NAME: process.env.OIDC_PROVIDER_NAME,
    OIDC_IOS_CLIENT_ID: process.env.OIDC_IOS_CLIENT_ID,
    OIDC_ANDROID_CLIENT_ID: process.env.OIDC_ANDROID_CLIENT_ID,
    OIDC_REDIRECT_URI: `${identifier}:/sign-in`,
    eas: { projectId: process.env.EXPO_PROJECT_ID },
  },
};

export default config;
