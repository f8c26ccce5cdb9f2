import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import { createNativeFiles } from "./files";

const mockFile = { size: 2, bytes: async () => Uint8Array.of(1, 2), delete: jest.fn() };

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockFile) }));
jest.mock("expo-print", () => ({
  printToFileAsync: async () => ({ uri: "file:///cache/page.pdf" }),
}));

beforeEach(() => jest.clearAllMocks());

test("pickFile resolves with null when the user cancels", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createNativeFiles().pickFile()).toBeNull();
});

test("pickFile returns the original name with the cached copy's size", async () => {
  const asset = { name: "habits.csv", uri: "file:///cache/1234.csv", lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  expect(await createNativeFiles().pickFile()).toMatchObject({ name: "habits.csv", byteCount: 2 });
  expect(File).toHaveBeenCalledWith(asset.uri);
});

test("renderPdf returns the bytes and deletes the temporary file", async () => {
  expect(await createNativeFiles().renderPdf("<p>Text</p>")).toEqual(Uint8Array.of(1, 2));
  expect(mockFile.delete).toHaveBeenCalledTimes(1);
});
