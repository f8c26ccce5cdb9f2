const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@gorhom",
  "@react-navigation",
  "@shopify/flash-list",
  "heroui-native",
  "uniwind",
  "uuid",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    moduleNameMapper: { "\\.css$": "<rootDir>/tests/empty-module.ts", "^@/(.*)$": "<rootDir>/$1" },
    setupFilesAfterEnv: ["<rootDir>/tests/setup.ts"],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  };
}

module.exports = {
  maxWorkers: "100%",
  testTimeout: 120_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    createProject("ios", ["<rootDir>/**/*.test.{ts,tsx}"]),
    // Only screens and native adapters can differ by platform.
    createProject("android", ["<rootDir>/**/*.test.tsx", "<rootDir>/services/*.test.ts"]),
  ],
};
