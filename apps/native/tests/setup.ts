import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// Jest has no `require.context`, so the routes are read from disk.
jest.mock("@/components/shell/file-routes", () => require("./test-routes"));

// The drawer library reads a deprecated API, and Jest compiles no styles for Uniwind to find.
const LIBRARY_WARNING_PATTERN = /^(InteractionManager has been deprecated|Uniwind - )/;
const { warn } = console;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) warn(message, ...details);
};
