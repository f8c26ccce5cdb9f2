import { shareAsync } from "expo-sharing";

import { createNativeSharing } from "./sharing";

const mockFile = { uri: "file:///cache/shared/data.zip", create: jest.fn(), write: jest.fn() };
const mockDirectory = { exists: true, delete: jest.fn() };
const ZIP = { name: "data.zip", mimeType: "application/zip", bytes: Uint8Array.of(1, 2) };

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  File: jest.fn(() => mockFile),
  Directory: jest.fn(() => mockDirectory),
  Paths: { cache: "file:///cache" },
}));

beforeEach(() => jest.clearAllMocks());

test("shareFile writes the bytes and shares that file", async () => {
  await createNativeSharing().shareFile(ZIP);

  expect(mockFile.write).toHaveBeenCalledWith(ZIP.bytes);
  expect(shareAsync).toHaveBeenCalledWith(mockFile.uri, { mimeType: "application/zip" });
});

test("shareFile deletes the files of earlier shares", async () => {
  await createNativeSharing().shareFile(ZIP);

  expect(mockDirectory.delete).toHaveBeenCalledTimes(1);
});
