import { screen } from "@testing-library/react-native";

import { createErrorResponse } from "@/dev/backend/memory-backend";
import { BACKGROUND_PHOTO } from "@/stores/device-settings";
import { pressButton, pressControl } from "@/tests/interactions";
import { renderApp } from "@/tests/render-app";
import { createSignedInDevice, TODAY } from "@/tests/test-device";
import { THEMES } from "@/theme/palette";

async function openSettings({ isPro, photoName }: { isPro?: boolean; photoName?: string } = {}) {
  const device = await createSignedInDevice({ isPro });
  device.deviceValues.setValue(BACKGROUND_PHOTO, photoName ?? null);
  const app = await renderApp(device, { path: "/settings" });
  return {
    ...app,
    device,
    photos: jest.mocked(app.services.photos),
    getPhotoName: () => app.getAccount().deviceValues.getValue(BACKGROUND_PHOTO),
  };
}

test.each([
  "Profile and privacy",
  "Notifications",
  "Subscription",
  "Export and import",
  "Delete my data",
])("the %s row opens its screen", async (name) => {
  await openSettings();

  await pressButton(name);

  expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
});

test.each([
  ["Terms of use", "http://localhost/legal/terms"],
  ["Privacy policy", "http://localhost/legal/privacy"],
])("%s opens the server's page", async (name, url) => {
  const { services } = await openSettings();

  await pressControl("link", name);

  expect(services.device.openWebPage).toHaveBeenCalledWith(url);
});

describe("appearance", () => {
  test("a theme changes the accent", async () => {
    await openSettings({ isPro: true });

    await pressControl("radio", "Mint");

    expect(screen.getByText("Pro")).toHaveStyle({ color: THEMES.mint.light });
  });

  test.each([
    ["radio", "Rose", { theme: "rose" }],
    ["tab", "Dark", { colorScheme: "dark" }],
  ])("the %s %s syncs", async (role, name, expected) => {
    const { device } = await openSettings();

    await pressControl(role, name);

    expect(device.database.listRows("profiles")).toMatchObject([expected]);
  });
});

describe("the background", () => {
  test("takes the picked photo", async () => {
    const { photos, getPhotoName } = await openSettings();
    photos.pickPhoto.mockResolvedValue("beach.jpg");

    await pressButton("Background");

    expect(getPhotoName()).toBe("beach.jpg");
  });

  test("deletes the photo that it replaces", async () => {
    const { photos } = await openSettings({ photoName: "beach.jpg" });
    photos.pickPhoto.mockResolvedValue("city.jpg");

    await pressButton("Background");
    await pressButton("Choose another photo");

    expect(photos.deletePhoto.mock.calls).toEqual([["beach.jpg"]]);
  });

  test("keeps its photo when the picker is cancelled", async () => {
    const { getPhotoName } = await openSettings({ photoName: "beach.jpg" });

    await pressButton("Background");
    await pressButton("Choose another photo");

    expect(getPhotoName()).toBe("beach.jpg");
  });

  test("can be removed", async () => {
    const { getPhotoName } = await openSettings({ photoName: "beach.jpg" });

    await pressButton("Background");
    await pressButton("Remove photo");

    expect(getPhotoName()).toBeNull();
  });

  test("reports a photo that cannot be copied", async () => {
    const { photos } = await openSettings();
    photos.pickPhoto.mockRejectedValue(new Error("No space left on device"));

    await pressButton("Background");

    expect(screen.getByText("That photo couldn’t be used. Try another.")).toBeOnTheScreen();
  });
});

describe("the sync status", () => {
  test("gives the age of the last sync", async () => {
    const { device, resumeAt } = await openSettings();
    device.backend.stubRoute("GET /sync/pull", () => new Promise(() => {}));

    await resumeAt(`${TODAY}T13:05:00Z`);

    expect(screen.getByText("Synced 5 minutes ago")).toBeOnTheScreen();
  });

  test("counts the writes that are queued offline", async () => {
    const { setOnline } = await openSettings();
    await setOnline(false);

    await pressControl("radio", "Sky");

    expect(screen.getByText("Offline · 1 change waiting")).toBeOnTheScreen();
  });

  test("shows the failure of Sync now in the header and the row", async () => {
    const { device } = await openSettings();
    device.backend.stubRoute("GET /sync/pull", () =>
      createErrorResponse(503, "service_unavailable"),
    );

    await pressButton("Sync now");

    expect(screen.getAllByText("Emberday isn’t answering")).toHaveLength(2);
  });
});
