import { launchImageLibraryAsync } from "expo-image-picker";

import { createNativePhotos } from "./photos";

const mockFileUris = new Set<string>();

jest.mock("expo-crypto", () => ({ randomUUID: () => "1234" }));
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { document: "file:///documents" },
  File: jest.fn((...segments: string[]) => {
    const uri = segments.join("/");
    return {
      uri,
      extension: uri.slice(uri.lastIndexOf(".")),
      exists: mockFileUris.has(uri),
      copy: (destination: { uri: string }) => mockFileUris.add(destination.uri),
      delete() {
        if (!mockFileUris.delete(uri)) throw new Error(`${uri} does not exist.`);
      },
    };
  }),
}));

beforeEach(() => {
  mockFileUris.clear();
  const asset = { uri: "file:///cache/picked.jpeg", width: 3, height: 4 };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [asset] });
});

test("pickPhoto resolves with null when the user cancels", async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createNativePhotos().pickPhoto()).toBeNull();
});

test("pickPhoto resolves with a file name that has no directory", async () => {
  expect(await createNativePhotos().pickPhoto()).toBe("background-1234.jpeg");
});

test("pickPhoto copies the photo to the URI that getPhotoUri returns", async () => {
  const photos = createNativePhotos();

  const name = await photos.pickPhoto();

  expect([...mockFileUris]).toEqual([photos.getPhotoUri(name!)]);
});

test("deletePhoto deletes the file from the documents directory", () => {
  mockFileUris.add("file:///documents/beach.jpeg");

  createNativePhotos().deletePhoto("beach.jpeg");

  expect(mockFileUris.size).toBe(0);
});

test("deletePhoto accepts a missing file", () => {
  expect(() => createNativePhotos().deletePhoto("missing.jpeg")).not.toThrow();
});
